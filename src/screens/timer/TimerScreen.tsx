import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollArea } from '../../components/common/ScrollArea';
import { PendingStamp } from '../../components/stamps/Stamp';
import { findSession } from '../../domain/dayRecords';
import { useSheetState } from '../../hooks/useSheetState';
import { useAppSelector } from '../../store/hooks';
import type { StackScreenProps } from '../../types/navigation';
import { ScreenLayout } from '../shared/ScreenLayout';
import { ResultView } from './ResultView';
import { RunView } from './RunView';
import { TimerSheet, type TimerSheetName } from './TimerSheet';

/** Shows a session's timer, or its result once it is done. */
export function TimerScreen({ navigation, route }: StackScreenProps<'Timer'>): ReactElement {
  const { t } = useTranslation();
  const session = useAppSelector((state) => findSession(state.study, route.params));
  const [sheetName, setSheetName] = useSheetState<TimerSheetName>(
    route.params.hasRunConflict ? 'runConflict' : null,
  );

  function goBack(): void {
    navigation.goBack();
  }

  if (!session || session.status === 'skipped') {
    return (
      <ScreenLayout title={t('timer.title')} onBack={goBack}>
        <ScrollArea>
          <EmptyState
            illustration={<PendingStamp size={96} icon="help" />}
            title={t('timer.missingTitle')}
            body={t('timer.missingBody')}
          >
            <Button label={t('actions.close')} variant="secondary" onPress={goBack} />
          </EmptyState>
        </ScrollArea>
      </ScreenLayout>
    );
  }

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
          onAssessed={goBack}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}
