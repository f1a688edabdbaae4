import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { buildClearRecordQuestion } from '../../components/result/buildClearRecordQuestion';
import { formatSessionName } from '../../domain/session';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveRun } from '../../store/selectors';
import { recordedTimeCleared, timerStarted } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import { AssessmentSheet } from './AssessmentSheet';
import { RecordSheet } from './RecordSheet';

export type TimerSheetName = 'assessment' | 'record' | 'cancelRun' | 'clearRecord' | 'runConflict';

interface TimerSheetProps {
  name: TimerSheetName;
  session: Session;
  onAssessed: () => void;
  onClose: () => void;
}

export function TimerSheet({
  name,
  session,
  onAssessed,
  onClose,
}: TimerSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const activeRun = useAppSelector(selectActiveRun);

  function clearRecordedTime(): void {
    dispatch(recordedTimeCleared(session));
  }

  function startRun(): void {
    dispatch(timerStarted(session));
  }

  switch (name) {
    case 'assessment':
      return <AssessmentSheet session={session} onSaved={onAssessed} onClose={onClose} />;
    case 'record':
      return <RecordSheet session={session} onClose={onClose} />;
    case 'cancelRun':
      return (
        <ConfirmSheet
          title={t('timer.cancelTitle')}
          body={t('timer.cancelBody')}
          choices={[{ label: t('timer.cancelConfirm'), onPress: clearRecordedTime }]}
          cancelLabel={t('timer.cancelDismiss')}
          onClose={onClose}
        />
      );
    case 'clearRecord':
      return (
        <ConfirmSheet
          {...buildClearRecordQuestion(t, session, clearRecordedTime)}
          onClose={onClose}
        />
      );
    case 'runConflict':
      if (!activeRun) return null;
      return (
        <ConfirmSheet
          title={t('timer.conflictTitle')}
          body={t('timer.conflictBody', { name: formatSessionName(activeRun) })}
          choices={[{ label: t('timer.conflictConfirm'), variant: 'primary', onPress: startRun }]}
          onClose={onClose}
        />
      );
  }
}
