import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getOpacityLevel } from '../../domain/score';
import { computeDayScore, type DaySummary } from '../../domain/statistics';
import { formatDate, formatDuration } from '../../i18n/formatters';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { getCellColors } from '../../theme/weekdayColors';
import { type DateKey, getWeekday } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { describeScore } from '../session/sessionLabels';

interface DayHeaderProps {
  summary: DaySummary;
  today: DateKey;
  onClose: () => void;
}

function formatSubtitle(t: TFunction, summary: DaySummary, today: DateKey): string {
  const { date, sessionCount, doneCount, actualSec, targetMin } = summary;
  if (date > today) {
    const planned = t('today.planned', { duration: formatDuration(t, targetMin * 60) });
    return joinWithDot([t('units.sessions', { count: sessionCount }), planned]);
  }
  const progress = t('today.progress', { done: doneCount, total: sessionCount });
  return joinWithDot([progress, actualSec > 0 ? formatDuration(t, actualSec) : null]);
}

export function DayHeader({ summary, today, onClose }: DayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const score = computeDayScore(summary, today);
  const opacityLevel = getOpacityLevel(score);
  const weekday = getWeekday(summary.date);
  const { fill, text } = getCellColors(useTheme(), weekday, opacityLevel);
  return (
    <View style={styles.header}>
      {score === null ? (
        <IconTile icon="calendar-clear" hue={weekday} size={sizes.field} />
      ) : (
        <View
          accessible
          role="img"
          aria-label={describeScore(t, score)}
          style={[styles.scoreTile, opacityLevel > 0 && { backgroundColor: fill }]}
        >
          <AppText variant="heading" isCompact style={{ color: text }}>
            {score}
          </AppText>
        </View>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" isCompact>
          {formatDate(t, summary.date, { format: 'long', today })}
        </AppText>
        {summary.sessionCount > 0 && (
          <AppText variant="small" color="textSecondary" isCompact>
            {formatSubtitle(t, summary, today)}
          </AppText>
        )}
      </View>
      <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  scoreTile: {
    alignItems: 'center',
    backgroundColor: colors.inset,
    borderRadius: radius.control,
    height: sizes.field,
    justifyContent: 'center',
    width: sizes.field,
  },
  titles: { flex: 1 },
}));
