import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { OpenFormsProvider } from './context/OpenFormsContext';
import { useClockSync } from './hooks/useClockSync';
import { useTargetHaptic } from './hooks/useTargetHaptic';
import { useTimeZoneReload } from './hooks/useTimeZoneReload';
import { AppStack } from './navigation/AppStack';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { AppStore } from './store/createAppStore';
import { resetAllData } from './store/thunks';

/** A leaf component, so that the state of these hooks does not render the navigator again. */
function AppEffects(): null {
  useClockSync();
  useTargetHaptic();
  useTimeZoneReload();
  return null;
}

export function LoadedApp({ store }: { store: AppStore }): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <RecoveryScreen
          cause="unexpected"
          onRetry={resetErrorBoundary}
          onReset={() => store.dispatch(resetAllData())}
        />
      )}
    >
      <Provider store={store}>
        <OpenFormsProvider>
          <AppEffects />
          <AppStack />
        </OpenFormsProvider>
      </Provider>
    </ErrorBoundary>
  );
}
