import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSessionName } from '../../domain/session';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { SessionSummary } from '../session/SessionSummary';

interface UncountedSessionsProps {
  sessions: Session[];
  today: DateKey;
  onAction: (session: Session) => void;
}

function UncountedRows({
  sessions,
  today,
  action,
  onAction,
}: UncountedSessionsProps & { action: 'record' | 'restore' }): ReactElement[] {
  const { t } = useTranslation();
  return sessions.map((session) => (
    <Card key={session.id} style={styles.row}>
      <SessionSummary session={session} today={today} hidesStatus />
      <Button
        label={t(`day.${action}`)}
        accessibilityLabel={t(`day.${action}Named`, { name: formatSessionName(session) })}
        variant="tinted"
        size="pill"
        onPress={() => onAction(session)}
      />
    </Card>
  ));
}

export function ProjectedSessions(props: UncountedSessionsProps): ReactElement | null {
  const { t } = useTranslation();
  if (props.sessions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('day.projectedTitle')} detail={t('day.projectedHint')} />
      <UncountedRows {...props} action="record" />
    </>
  );
}

export function SkippedSessions(props: UncountedSessionsProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (props.sessions.length === 0) return null;
  return (
    <>
      <Button
        label={t('day.skippedCount', { total: props.sessions.length })}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        variant="plain"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <UncountedRows {...props} action="restore" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderStyle: 'dashed',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
});
