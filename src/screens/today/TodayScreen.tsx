import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { InlineNote } from '../../components/common/InlineNote';
import { AddSessionChoices } from '../../components/session/AddSessionChoices';
import { getSessionKey } from '../../domain/session';
import { useShare } from '../../hooks/useShare';
import { useSheetState } from '../../hooks/useSheetState';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveRun, selectToday, selectUnskippedSessions } from '../../store/selectors';
import { timerStarted } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import type { TabScreenProps } from '../../types/navigation';
import { type DateKey, getWeekday } from '../../utils/dates';
import { AddSessionSheet, type AddSessionStep } from '../common/AddSessionSheet';
import { ScreenLayout } from '../common/ScreenLayout';
import { DaySheet } from '../day/DaySheet';
import { TodayList } from './TodayList';

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector((state) => selectUnskippedSessions(state, today));
  const hasActiveRun = useAppSelector((state) => selectActiveRun(state) !== undefined);
  const { shareSession, shareDay, shareError } = useShare();
  const [addStep, setAddStep] = useSheetState<AddSessionStep>();
  const [editedDate, setEditedDate] = useSheetState<DateKey>();

  function openTemplateForm(): void {
    navigation.navigate('TemplateForm', { weekday: getWeekday(today) });
  }

  const openSession = useLatestCallback((session: Session) =>
    navigation.navigate('Timer', getSessionKey(session)),
  );

  const startSession = useLatestCallback((session: Session) => {
    if (!hasActiveRun) dispatch(timerStarted(session));
    navigation.navigate('Timer', { ...getSessionKey(session), hasRunConflict: hasActiveRun });
  });

  const actions = sessions.length > 0 && (
    <>
      <IconButton
        icon="share-social-outline"
        accessibilityLabel={t('sharing.today')}
        onPress={() => shareDay(today, sessions)}
      />
      <Button
        label={t('actions.add')}
        icon="add"
        size="pill"
        onPress={() => setAddStep('choice')}
      />
    </>
  );

  return (
    <ScreenLayout
      hasTabBar
      title={t('tabs.Today')}
      subtitle={formatDate(t, today, { format: 'long', today })}
      actions={actions}
      footer={shareError !== null && <InlineNote message={shareError} />}
    >
      <TodayList
        today={today}
        sessions={sessions}
        emptyActions={
          <AddSessionChoices
            onAddTemplate={openTemplateForm}
            onAddOneOff={() => setAddStep('form')}
          />
        }
        onOpen={openSession}
        onStart={startSession}
        onShare={shareSession}
        onEditDay={() => setEditedDate(today)}
      />
      {editedDate !== null && <DaySheet date={editedDate} onClose={() => setEditedDate(null)} />}
      {addStep !== null && (
        <AddSessionSheet
          today={today}
          initialStep={addStep}
          onAddTemplate={openTemplateForm}
          onClose={() => setAddStep(null)}
        />
      )}
    </ScreenLayout>
  );
}
