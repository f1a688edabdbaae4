import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeaderTextButton } from '../../components/common/ScreenHeader';
import { ScrollArea } from '../../components/common/ScrollArea';
import { ScorePreview } from '../../components/timer/ScorePreview';
import { SessionHeading } from '../../components/timer/SessionHeading';
import { TimerControls } from '../../components/timer/TimerControls';
import { TimerDisplay } from '../../components/timer/TimerDisplay';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveRun, selectToday } from '../../store/selectors';
import { timerPaused, timerStarted } from '../../store/studySlice';
import { spacing } from '../../theme/tokens';
import type { Session } from '../../types/entities';
import { ScreenLayout } from '../common/ScreenLayout';
import type { TimerSheetName } from './TimerSheet';

interface RunViewProps {
  session: Session;
  onOpenSheet: (name: TimerSheetName) => void;
  onBack: () => void;
}

export function RunView({ session, onOpenSheet, onBack }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const activeRunId = useAppSelector((state) => selectActiveRun(state)?.id);
  const isPending = session.status === 'pending';

  function startRun(): void {
    if (activeRunId !== undefined && activeRunId !== session.id) onOpenSheet('runConflict');
    else dispatch(timerStarted(session));
  }

  function finishRun(): void {
    dispatch(timerPaused(session));
    onOpenSheet('assessment');
  }

  return (
    <ScreenLayout
      title={t('timer.title')}
      subtitle={
        session.date === today ? undefined : formatDate(t, session.date, { format: 'short', today })
      }
      onBack={onBack}
      actions={
        <HeaderTextButton
          label={t(isPending ? 'result.recordManually' : 'timer.cancel')}
          variant={isPending ? 'link' : 'plain'}
          onPress={() => onOpenSheet(isPending ? 'record' : 'cancelRun')}
        />
      }
      footer={
        <TimerControls
          session={session}
          onStart={startRun}
          onPause={() => dispatch(timerPaused(session))}
          onFinish={finishRun}
        />
      }
    >
      <ScrollArea contentContainerStyle={styles.content}>
        <SessionHeading session={session} />
        <TimerDisplay session={session} />
        <ScorePreview session={session} />
      </ScrollArea>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xl, justifyContent: 'center' },
});
