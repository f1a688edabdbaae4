import { type ReactElement, useEffect } from 'react';
import { findSession } from '../../domain/dayRecords';
import { useSheetState } from '../../hooks/useSheetState';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import type { StackScreenProps } from '../../types/navigation';
import { ResultView } from './ResultView';
import { RunView } from './RunView';
import { TimerSheet, type TimerSheetName } from './TimerSheet';

/** Shows a session's timer, or its result once it is done. */
export function TimerScreen({ navigation, route }: StackScreenProps<'Timer'>): ReactElement | null {
  const today = useAppSelector(selectToday);
  const session = useAppSelector((state) => findSession(state.study, route.params));
  const [sheetName, setSheetName] = useSheetState<TimerSheetName>(
    route.params.hasRunConflict ? 'runConflict' : null,
  );

  function goBack(): void {
    navigation.goBack();
  }

  /** Today does not list a done session of another date, so that result stays on screen. */
  function finishAssessment(): void {
    if (route.params.date === today) goBack();
  }

  // Clearing the record of a projected session removes the session.
  useEffect(() => {
    if (!session) navigation.goBack();
  }, [navigation, session]);

  if (!session) return null;
  return (
    <>
      {session.status === 'done' && sheetName !== 'assessment' ? (
        <ResultView session={session} onOpenSheet={setSheetName} onBack={goBack} />
      ) : (
        <RunView session={session} onOpenSheet={setSheetName} onBack={goBack} />
      )}
      {sheetName !== null && (
        <TimerSheet
          name={sheetName}
          session={session}
          onAssessed={finishAssessment}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}
