import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { MonthStatisticsCard } from '../../components/calendar/MonthStatisticsCard';
import { MonthSwitcher } from '../../components/calendar/MonthSwitcher';
import { OpacityLegend } from '../../components/calendar/OpacityLegend';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ScrollArea } from '../../components/common/ScrollArea';
import { useSheetState } from '../../hooks/useSheetState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCalendarWeeks, selectMonthStatistics, selectToday } from '../../store/selectors';
import { dateOpened } from '../../store/studySlice';
import { spacing } from '../../theme/tokens';
import { type DateKey, getMonthKey, getWeekday, type MonthKey } from '../../utils/dates';
import { ScreenLayout } from '../common/ScreenLayout';
import { DaySheet } from '../day/DaySheet';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const currentMonth = getMonthKey(today);
  // Null follows the current month across midnight.
  const [selectedMonth, setSelectedMonth] = useState<MonthKey | null>(null);
  const month = selectedMonth ?? currentMonth;
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const weeks = useAppSelector((state) => selectCalendarWeeks(state, month));
  const statistics = useAppSelector((state) => selectMonthStatistics(state, month));
  const [openedDate, setOpenedDate] = useSheetState<DateKey>();

  const openDate = useCallback(
    (date: DateKey) => {
      dispatch(dateOpened(date));
      setOpenedDate(date);
    },
    [dispatch, setOpenedDate],
  );

  const todayButton = month !== currentMonth && (
    <Button
      label={t('calendar.today')}
      accessibilityLabel={t('calendar.backToToday')}
      variant="tinted"
      size="pill"
      onPress={() => setSelectedMonth(null)}
    />
  );

  return (
    <ScreenLayout
      hasTabBar
      title={t('tabs.Calendar')}
      subtitle={todayButton ? t('calendar.otherMonthSubtitle') : t('calendar.subtitle')}
      actions={todayButton}
    >
      <ScrollArea contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <MonthSwitcher
            month={month}
            onChange={(nextMonth) =>
              setSelectedMonth(nextMonth === currentMonth ? null : nextMonth)
            }
          />
          <MonthGrid weeks={weeks} weekStart={weekStart} today={today} onPressDate={openDate} />
          <OpacityLegend weekday={getWeekday(today)} />
        </Card>
        <MonthStatisticsCard statistics={statistics} />
      </ScrollArea>
      {openedDate !== null && <DaySheet date={openedDate} onClose={() => setOpenedDate(null)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { padding: spacing.sm },
});
