import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSessionName } from '../../domain/session';
import { canStartTimer, isTimerActive } from '../../domain/timer';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import type { SortHandleProps } from '../common/SortableRow';
import { Touchable } from '../common/Touchable';
import { ShareSessionButton } from '../sharing/ShareSessionButton';
import { SessionStamp } from '../stamps/SessionStamp';
import { CompactTimer } from '../timer/CompactTimer';
import { ROW_STAMP_SIZE, rowStyles } from './rowStyles';
import { describeSession } from './sessionLabels';
import { SessionSummary } from './SessionSummary';

interface SessionRowProps {
  session: Session;
  today: DateKey;
  sortHandle?: SortHandleProps;
  onOpen: () => void;
  onStart: () => void;
  onShare: () => void;
}

function RowAction({ session, onOpen, onStart, onShare }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const name = formatSessionName(session);
  if (session.status === 'done') return <ShareSessionButton session={session} onPress={onShare} />;
  if (!canStartTimer(session)) {
    const label = t('session.openTimer', { name });
    return (
      <IconButton
        icon="timer-outline"
        variant="primary"
        accessibilityLabel={label}
        onPress={onOpen}
      />
    );
  }
  const label = t(session.status === 'running' ? 'session.resume' : 'session.start', { name });
  return <IconButton icon="play" variant="tinted" accessibilityLabel={label} onPress={onStart} />;
}

export function SessionRow(props: SessionRowProps): ReactElement {
  const { session, today, sortHandle, onOpen } = props;
  const { t } = useTranslation();
  return (
    <Card isHighlighted={isTimerActive(session)} style={rowStyles.row}>
      <Touchable
        {...sortHandle}
        testID="session-row"
        aria-label={describeSession(t, session, { today })}
        onPress={onOpen}
        style={rowStyles.main}
      >
        {session.status === 'running' ? (
          <CompactTimer session={session} size={ROW_STAMP_SIZE} />
        ) : (
          <SessionStamp session={session} size={ROW_STAMP_SIZE} />
        )}
        <SessionSummary session={session} today={today} />
      </Touchable>
      <RowAction {...props} />
    </Card>
  );
}
