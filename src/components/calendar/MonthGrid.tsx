import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type CalendarWeek, listWeekdays } from '../../domain/calendar';
import { formatWeekday } from '../../i18n/formatters';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { getWeekdayColors } from '../../theme/weekdayColors';
import type { Settings } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

const ROW_HEIGHT_PER_WINDOW_WIDTH = 0.175;
const MAX_ROW_HEIGHT = 66;

interface MonthGridProps {
  weeks: CalendarWeek[];
  weekStart: Settings['weekStart'];
  today: DateKey;
  onPressDate: (date: DateKey) => void;
}

export const MonthGrid = memo(function MonthGrid({
  weeks,
  weekStart,
  today,
  onPressDate,
}: MonthGridProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const minHeight = Math.min(
    useWindowDimensions().width * ROW_HEIGHT_PER_WINDOW_WIDTH,
    MAX_ROW_HEIGHT,
  );
  return (
    <View>
      <View testID="weekday-header" style={[styles.row, styles.header]}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="captionBold"
            isCentered
            isCompact
            style={[styles.column, { color: getWeekdayColors(theme, weekday).text }]}
          >
            {formatWeekday(t, weekday, 'short')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { minHeight }]}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {day && <DayCell {...day} today={today} onPress={onPressDate} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { marginBottom: spacing.xs },
  column: { flex: 1 },
});
