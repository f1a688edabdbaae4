import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDay } from '../../domain/calendar';
import { getOpacityLevel } from '../../domain/score';
import { formatDate } from '../../i18n/formatters';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { getCellColors } from '../../theme/weekdayColors';
import { type DateKey, getDayOfMonth, getWeekday } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TODAY_RING_WIDTH = 2;
/** Three digits at a larger scale are wider than a cell on a 320 dp screen. */
const MAX_SCORE_FONT_SCALE = 1.1;

interface DayCellProps extends CalendarDay {
  today: DateKey;
  onPress: (date: DateKey) => void;
}

function describeDay(t: TFunction, { date, score, hasSessions, today }: DayCellProps): string {
  const status =
    score === null
      ? t(hasSessions ? 'calendar.hasSessions' : 'calendar.noSessions')
      : t('session.score', { score });
  const label = `${formatDate(t, date, { format: 'long', today })}, ${status}`;
  return date === today ? `${label}, ${t('calendar.today')}` : label;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, score, hasSessions, today, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const opacityLevel = getOpacityLevel(score);
  const { fill, text } = getCellColors(useTheme(), getWeekday(date), opacityLevel);
  return (
    <Touchable
      aria-label={describeDay(t, props)}
      onPress={() => onPress(date)}
      style={[styles.ring, date === today && styles.todayRing]}
    >
      <View
        testID={`day-cell-${date}`}
        style={[styles.cell, opacityLevel === 0 && styles.outline, { backgroundColor: fill }]}
      >
        <AppText variant="caption" isCompact style={{ color: text }}>
          {getDayOfMonth(date)}
        </AppText>
        {score !== null && (
          <AppText
            variant="bodyBold"
            maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
            style={{ color: text }}
          >
            {score}
          </AppText>
        )}
        {score === null && hasSessions && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  ring: {
    borderColor: 'transparent',
    borderRadius: radius.control + TODAY_RING_WIDTH,
    borderWidth: TODAY_RING_WIDTH,
    flexGrow: 1,
  },
  todayRing: { borderColor: colors.text },
  cell: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexGrow: 1,
    gap: spacing.xs / 2,
    paddingBottom: spacing.xs,
    paddingTop: spacing.sm,
  },
  outline: { borderColor: colors.outline, borderWidth: 1, paddingTop: spacing.sm - 1 },
  dot: {
    backgroundColor: colors.textSecondary,
    borderRadius: radius.pill,
    height: 5,
    marginTop: spacing.sm,
    width: 5,
  },
}));
