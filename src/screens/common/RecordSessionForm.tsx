import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHeader } from '../../components/common/SheetHeader';
import type { DiscardGuard } from '../../components/forms/useDiscardGuard';
import { RecordForm } from '../../components/result/RecordForm';
import { useAppDispatch } from '../../store/hooks';
import { resultSaved } from '../../store/studySlice';
import type { Session } from '../../types/entities';
import type { SessionResult } from '../../types/state';
import { joinWithDot } from '../../utils/text';
import { DayLimitGuard } from './DayLimitGuard';

export function RecordSessionHeader({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const target = t('timer.target', { minutes: session.targetMin });
  return (
    <SheetHeader
      title={t(session.status === 'done' ? 'result.correctTitle' : 'result.recordManually')}
      subtitle={joinWithDot([session.subjectName, session.label, target])}
    />
  );
}

interface RecordSessionFormProps {
  session: Session;
  guard: DiscardGuard;
  onDone: () => void;
}

export function RecordSessionForm({
  session,
  guard,
  onDone,
}: RecordSessionFormProps): ReactElement {
  const dispatch = useAppDispatch();

  function saveResult(result: SessionResult): void {
    dispatch(resultSaved(session, result));
    onDone();
  }

  return (
    <DayLimitGuard sessionKey={session} onBack={onDone}>
      <RecordForm session={session} guard={guard} onSubmit={saveResult} />
    </DayLimitGuard>
  );
}
