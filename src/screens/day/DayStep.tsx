import type { UnknownAction } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmPanel } from '../../components/common/ConfirmPanel';
import { SheetHeader } from '../../components/common/SheetHeader';
import { SessionForm } from '../../components/forms/SessionForm';
import type { DiscardGuard } from '../../components/forms/useDiscardGuard';
import { buildClearRecordQuestion } from '../../components/result/buildClearRecordQuestion';
import { formatSessionName, hasRecordedTime } from '../../domain/session';
import { useSubjectSuggestions } from '../../hooks/useSubjectSuggestions';
import { formatDate } from '../../i18n/formatters';
import { useAppDispatch } from '../../store/hooks';
import { recordedTimeCleared, sessionDeleted, sessionEdited } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import type { DateKey } from '../../utils/dates';
import { joinWithDot } from '../../utils/text';
import { AddSessionForm } from '../common/AddSessionForm';
import { RecordSessionForm, RecordSessionHeader } from '../common/RecordSessionForm';

export type DayStep =
  { name: 'add' } | { name: 'edit' | 'record' | 'clear' | 'delete'; session: Session };

interface DayStepHeaderProps {
  step: DayStep;
  date: DateKey;
  today: DateKey;
}

export function DayStepHeader({ step, date, today }: DayStepHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const dateText = formatDate(t, date, { format: 'long', today });
  switch (step.name) {
    case 'add':
      return <SheetHeader title={t('day.addSession')} subtitle={dateText} />;
    case 'edit':
      return (
        <SheetHeader
          title={t('day.editTitle')}
          subtitle={joinWithDot([step.session.subjectName, dateText])}
        />
      );
    case 'record':
      return <RecordSessionHeader session={step.session} />;
    default:
      return null;
  }
}

interface DayStepContentProps {
  step: DayStep;
  date: DateKey;
  guard: DiscardGuard;
  onDone: () => void;
}

export function DayStepContent({ step, date, guard, onDone }: DayStepContentProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const subjectNames = useSubjectSuggestions();

  function finishStep(action: UnknownAction): void {
    dispatch(action);
    onDone();
  }

  if (step.name === 'add') return <AddSessionForm date={date} guard={guard} onDone={onDone} />;

  const { session } = step;
  const name = formatSessionName(session);
  switch (step.name) {
    case 'edit':
      return (
        <SessionForm
          session={session}
          subjectNames={subjectNames}
          guard={guard}
          onSubmit={(details) => finishStep(sessionEdited(session, details))}
        />
      );
    case 'record':
      return <RecordSessionForm session={session} guard={guard} onDone={onDone} />;
    case 'clear':
      return (
        <ConfirmPanel
          {...buildClearRecordQuestion(t, session, () => finishStep(recordedTimeCleared(session)))}
          onCancel={onDone}
        />
      );
    case 'delete':
      return (
        <ConfirmPanel
          title={t('day.deleteTitle')}
          body={t(hasRecordedTime(session) ? 'day.deleteRecordedBody' : 'day.deleteBody', { name })}
          choices={[
            { label: t('actions.delete'), onPress: () => finishStep(sessionDeleted(session)) },
          ]}
          onCancel={onDone}
        />
      );
  }
}
