import { type ReactElement, useState } from 'react';
import { SessionForm } from '../../components/forms/SessionForm';
import type { DiscardGuard } from '../../components/forms/useDiscardGuard';
import { useSubjectSuggestions } from '../../hooks/useSubjectSuggestions';
import { createId } from '../../store/createId';
import { useAppDispatch } from '../../store/hooks';
import { sessionAdded } from '../../store/studySlice';
import type { SessionDetails } from '../../types/state';
import type { DateKey } from '../../utils/dates';
import { DayLimitGuard } from './DayLimitGuard';

interface AddSessionFormProps {
  date: DateKey;
  guard: DiscardGuard;
  onDone: () => void;
}

export function AddSessionForm({ date, guard, onDone }: AddSessionFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const subjectNames = useSubjectSuggestions();
  // One id per form, so that a double tap on Save adds one session.
  const [id] = useState(createId);

  function addSession(details: SessionDetails): void {
    dispatch(sessionAdded({ date, id }, details));
    onDone();
  }

  return (
    <DayLimitGuard sessionKey={{ date, id }} onBack={onDone}>
      <SessionForm subjectNames={subjectNames} guard={guard} onSubmit={addSession} />
    </DayLimitGuard>
  );
}
