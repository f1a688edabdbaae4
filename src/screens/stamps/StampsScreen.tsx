import sumBy from 'lodash/sumBy';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollArea } from '../../components/common/ScrollArea';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { MonthStamps } from '../../components/stamps/MonthStamps';
import { PendingStamp } from '../../components/stamps/Stamp';
import { getSessionKey } from '../../domain/session';
import { summarizeDay } from '../../domain/statistics';
import { useSheetState } from '../../hooks/useSheetState';
import { formatDate, formatMonth } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import {
  selectElapsedMonthDays,
  selectToday,
  selectUnskippedSessions,
} from '../../store/selectors';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import type { TabScreenProps } from '../../types/navigation';
import { getMonthKey, getWeekday } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AddSessionSheet, type AddSessionStep } from '../common/AddSessionSheet';
import { ScreenLayout } from '../common/ScreenLayout';
import { TodayStamps } from './TodayStamps';

const PERIODS = ['today', 'month'] as const;

export function StampsScreen({ navigation }: TabScreenProps<'Stamps'>): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector((state) => selectUnskippedSessions(state, today));
  const days = useAppSelector(selectElapsedMonthDays);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('today');
  const [addStep, setAddStep] = useSheetState<AddSessionStep>();
  const openSession = useCallback(
    (session: Session) => navigation.navigate('Timer', getSessionKey(session)),
    [navigation],
  );

  function formatSubtitle(): string {
    if (period === 'today') return formatDate(t, today, { format: 'long', today });
    const count = sumBy(days, (day) => summarizeDay(day.date, day.sessions).doneCount);
    return joinWithDot([formatMonth(t, getMonthKey(today)), t('stamps.total', { count })]);
  }

  function renderStamps(): ReactElement {
    if (period === 'today' && sessions.length > 0) {
      return <TodayStamps today={today} sessions={sessions} onPressSession={openSession} />;
    }
    if (period === 'month' && days.length > 0) {
      return <MonthStamps today={today} days={days} onPressSession={openSession} />;
    }
    return (
      <ScrollArea>
        <EmptyState
          illustration={<PendingStamp size={114} icon="ribbon-outline" />}
          title={t(period === 'today' ? 'stamps.emptyDayTitle' : 'stamps.emptyMonthTitle')}
          body={t('stamps.emptyBody')}
        >
          <Button label={t('stamps.planSession')} icon="add" onPress={() => setAddStep('choice')} />
        </EmptyState>
      </ScrollArea>
    );
  }

  return (
    <ScreenLayout hasTabBar title={t('tabs.Stamps')} subtitle={formatSubtitle()}>
      <SegmentedControl
        accessibilityLabel={t('tabs.Stamps')}
        options={PERIODS.map((value) => ({ value, label: t(`stamps.${value}`) }))}
        value={period}
        onChange={setPeriod}
        style={styles.periodControl}
      />
      {renderStamps()}
      {addStep !== null && (
        <AddSessionSheet
          today={today}
          initialStep={addStep}
          onAddTemplate={() => navigation.navigate('TemplateForm', { weekday: getWeekday(today) })}
          onClose={() => setAddStep(null)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  periodControl: { marginBottom: spacing.md, marginHorizontal: spacing.lg },
});
