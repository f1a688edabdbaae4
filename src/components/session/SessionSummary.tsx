import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../common/AppText';
import { formatSessionTime, formatStatus } from './sessionLabels';
import { SessionTitle } from './SessionTitle';

interface SessionSummaryProps {
  session: Session;
  today: DateKey;
  /** Shows the start time in place of the status, as an upcoming session does. */
  hidesStatus?: boolean;
}

/** The text of a session row: subject and label above status and time. */
export const SessionSummary = memo(function SessionSummary({
  session,
  today,
  hidesStatus,
}: SessionSummaryProps) {
  const { t } = useTranslation();
  const isUpcoming = session.status === 'pending' && session.date >= today;
  const status = isUpcoming || hidesStatus ? session.startTime : formatStatus(t, session, today);
  const time = formatSessionTime(t, session);
  const needsAction = session.status === 'running' || (session.status === 'done' && !session.rated);
  return (
    <View style={styles.summary}>
      <SessionTitle subjectName={session.subjectName} label={session.label} />
      {needsAction ? (
        <AppText variant="small" color="textSecondary">
          <AppText variant="smallBold" color="accent">
            {status}
          </AppText>
          {` · ${time}`}
        </AppText>
      ) : (
        <AppText variant="small" color="textSecondary">
          {joinWithDot([status, time])}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ summary: { flex: 1 } });
