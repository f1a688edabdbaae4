import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { computeElapsedSec } from '../../domain/timer';
import type { Session } from '../../types/entities';
import type { SessionResult } from '../../types/state';
import { InlineNote } from '../common/InlineNote';
import { Field } from '../forms/Field';
import { MinutesInput } from '../forms/MinutesInput';
import { SheetForm } from '../forms/SheetForm';
import type { DiscardGuard } from '../forms/useDiscardGuard';
import { EmoticonPicker } from './EmoticonPicker';
import { ResultPreview } from './ResultPreview';
import { useResultForm } from './useResultForm';

interface RecordFormProps {
  session: Session;
  guard: DiscardGuard;
  onSubmit: (result: SessionResult) => void;
}

/** Manual entry or correction. The minutes start at the recorded time, or else at the target. */
export function RecordForm({ session, guard, onSubmit }: RecordFormProps): ReactElement {
  const { t } = useTranslation();
  const [initialSec] = useState(
    () => computeElapsedSec(session, Date.now()) || session.targetMin * 60,
  );
  const { draft, isDirty, minutesInput, setEmoticon } = useResultForm(session, initialSec);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitForm(): void {
    setWasSubmitted(true);
    if (draft.rated && minutesInput.error === undefined) onSubmit(draft);
  }

  return (
    <SheetForm guard={guard} isDirty={isDirty} onSubmit={submitForm}>
      {session.status === 'running' && <InlineNote tone="info" message={t('result.replacesRun')} />}
      <MinutesInput {...minutesInput} />
      <Field
        label={t('assessment.title')}
        error={wasSubmitted && !draft.rated ? t('errors.emoticonRequired') : undefined}
      >
        <EmoticonPicker value={draft.emoticon} onChange={setEmoticon} />
      </Field>
      <ResultPreview draft={draft} />
    </SheetForm>
  );
}
