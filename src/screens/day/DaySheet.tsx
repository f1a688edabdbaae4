import { type ReactElement, useState } from 'react';
import { BottomSheet } from '../../components/common/BottomSheet';
import { useSheetExit } from '../../components/common/useSheetExit';
import { DayHeader } from '../../components/day/DayHeader';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { summarizeDay } from '../../domain/statistics';
import { useAppSelector } from '../../store/hooks';
import { selectToday, selectUnskippedSessions } from '../../store/selectors';
import type { DateKey } from '../../utils/dates';
import { WriteErrorNote } from '../common/WriteErrorNote';
import { DaySessionList } from './DaySessionList';
import { type DayStep, DayStepContent, DayStepHeader } from './DayStep';

interface DaySheetProps {
  date: DateKey;
  onClose: () => void;
}

/** One sheet that shows either the date's list or one step: a form or a question. */
export function DaySheet({ date, onClose }: DaySheetProps): ReactElement {
  const today = useAppSelector(selectToday);
  const sessions = useAppSelector((state) => selectUnskippedSessions(state, date));
  const [step, setStep] = useState<DayStep | null>(null);
  const { isClosing, closeSheet } = useSheetExit(onClose);
  const guard = useDiscardGuard(showList);

  function showList(): void {
    setStep(null);
  }

  if (step !== null) {
    const header = <DayStepHeader step={step} date={date} today={today} />;
    return (
      <BottomSheet isClosing={isClosing} onDismiss={guard.requestDiscard} header={header}>
        <DayStepContent step={step} date={date} guard={guard} onDone={showList} />
      </BottomSheet>
    );
  }

  const header = (
    <DayHeader summary={summarizeDay(date, sessions)} today={today} onClose={closeSheet} />
  );
  return (
    <BottomSheet isClosing={isClosing} onDismiss={closeSheet} header={header}>
      <WriteErrorNote />
      <DaySessionList date={date} today={today} sessions={sessions} onOpenStep={setStep} />
    </BottomSheet>
  );
}
