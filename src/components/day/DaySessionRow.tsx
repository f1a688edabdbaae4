import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import type { SortHandleProps } from '../common/SortableRow';
import { Touchable } from '../common/Touchable';
import { ROW_STAMP_SIZE, rowStyles } from '../session/rowStyles';
import { describeSession } from '../session/sessionLabels';
import { SessionSummary } from '../session/SessionSummary';
import { ShareSessionButton } from '../sharing/ShareSessionButton';
import { SessionStamp } from '../stamps/SessionStamp';

const ACTION_BUTTONS = {
  record: { labelKey: 'day.record', icon: 'checkmark-circle-outline' },
  edit: { labelKey: 'actions.edit', icon: 'create-outline' },
  skip: { labelKey: 'day.skip', icon: 'play-skip-forward-outline' },
  clear: { labelKey: 'result.clear', icon: 'refresh-outline' },
  delete: { labelKey: 'actions.delete', icon: 'trash-outline' },
} as const;

const DISCLOSURE_ICON_SIZE = 18;

export type SessionAction = keyof typeof ACTION_BUTTONS;

function listActions(session: Session, today: DateKey): SessionAction[] {
  const actions: SessionAction[] = session.date <= today ? ['record', 'edit'] : ['edit'];
  if (session.status === 'done') actions.push('clear');
  if (session.isOneOff) actions.push('delete');
  else if (session.status === 'pending') actions.push('skip');
  return actions;
}

interface DaySessionRowProps {
  session: Session;
  today: DateKey;
  isExpanded: boolean;
  sortHandle: SortHandleProps;
  onToggle: () => void;
  onShare: () => void;
  onAction: (action: SessionAction) => void;
}

export function DaySessionRow({
  session,
  today,
  isExpanded,
  sortHandle,
  onToggle,
  onShare,
  onAction,
}: DaySessionRowProps): ReactElement {
  const { t } = useTranslation();
  const isDone = session.status === 'done';
  return (
    <Card isHighlighted={isExpanded}>
      <View style={styles.row}>
        <Touchable
          {...sortHandle}
          testID="day-session-row"
          aria-label={describeSession(t, session, { today })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={[rowStyles.main, styles.main]}
        >
          <SessionStamp session={session} size={ROW_STAMP_SIZE} />
          <SessionSummary session={session} today={today} />
          <View style={isDone && styles.afterShareButton}>
            <Icon
              name={isExpanded ? 'chevron-up' : 'ellipsis-vertical'}
              size={DISCLOSURE_ICON_SIZE}
              color="textSecondary"
            />
          </View>
        </Touchable>
        {/* Overlaid as a sibling: a screen reader cannot reach a button inside another button. */}
        {isDone && (
          <View style={styles.shareButton}>
            <ShareSessionButton session={session} onPress={onShare} />
          </View>
        )}
      </View>
      {isExpanded && (
        <View style={styles.actions}>
          {listActions(session, today).map((action) => (
            <Button
              key={action}
              label={t(
                isDone && action === 'record' ? 'result.correct' : ACTION_BUTTONS[action].labelKey,
              )}
              icon={ACTION_BUTTONS[action].icon}
              variant="inset"
              size="small"
              onPress={() => onAction(action)}
              style={[styles.action, isDone && styles.doneAction]}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  main: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  afterShareButton: { marginLeft: spacing.xxl },
  shareButton: { position: 'absolute', right: spacing.md + DISCLOSURE_ICON_SIZE + spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  doneAction: { minWidth: '44%' },
});
