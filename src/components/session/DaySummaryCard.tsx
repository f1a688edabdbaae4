import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SCORE } from '../../domain/score';
import { computeDayScore, type DaySummary } from '../../domain/statistics';
import { formatDuration, formatOptionalNumber } from '../../i18n/formatters';
import { HUES } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { getWeekday } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ProgressRing } from '../common/ProgressRing';
import { describeScore } from './sessionLabels';

interface DaySummaryCardProps {
  todaySummary: DaySummary;
  streakDayCount: number;
}

export function DaySummaryCard({
  todaySummary,
  streakDayCount,
}: DaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { date, doneCount, sessionCount, actualSec, targetMin } = todaySummary;
  const score = computeDayScore(todaySummary, date);
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={describeScore(t, score)}>
        <ProgressRing
          size={88}
          thickness={9}
          weekday={getWeekday(date)}
          fraction={(score ?? 0) / MAX_SCORE}
        >
          <AppText variant="display" allowFontScaling={false} style={styles.score}>
            {formatOptionalNumber(score)}
          </AppText>
          <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
            {t('today.scoreCaption')}
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.details}>
        <AppText variant="heading">
          {doneCount === sessionCount
            ? t('today.allDone')
            : t('today.progress', { done: doneCount, total: sessionCount })}
        </AppText>
        <AppText variant="small" color="textSecondary" style={styles.durations}>
          {joinWithDot([
            t('today.studied', { duration: formatDuration(t, actualSec) }),
            t('today.planned', { duration: formatDuration(t, targetMin * 60) }),
          ])}
        </AppText>
        {streakDayCount > 0 && (
          <Badge
            icon="flame"
            hue={HUES.orange}
            label={t('today.streak', { days: streakDayCount })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  score: { marginVertical: -spacing.xs },
  details: { alignItems: 'flex-start', flex: 1, gap: spacing.xs },
  durations: { fontSize: 13, marginBottom: spacing.xs },
});
