import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MonthStatistics } from '../../domain/statistics';
import { formatDuration, formatOptionalNumber } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** From ten hours the minutes are left out, so that the value fits its column. */
const WHOLE_HOURS_THRESHOLD_SEC = 10 * 3600;

export function MonthStatisticsCard({ statistics }: { statistics: MonthStatistics }): ReactElement {
  const { t } = useTranslation();
  const { studiedDayCount, averageDayScore, actualSec } = statistics;
  const omittedSec = actualSec >= WHOLE_HOURS_THRESHOLD_SEC ? actualSec % 3600 : 0;
  const columns = [
    { label: t('calendar.daysStudied'), value: String(studiedDayCount) },
    { label: t('calendar.averageDayScore'), value: formatOptionalNumber(averageDayScore) },
    { label: t('calendar.studyTime'), value: formatDuration(t, actualSec - omittedSec) },
  ];
  return (
    <Card style={styles.card}>
      {columns.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.column}>
          <AppText variant="heading" isCentered isCompact>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
  column: { flex: 1 },
});
