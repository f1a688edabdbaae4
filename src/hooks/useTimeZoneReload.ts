import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useHasOpenForm } from '../context/OpenFormsContext';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { flushState } from '../store/thunks';

/**
 * Reloads the app after a time-zone change, because Hermes caches the zone. The new launch then
 * reschedules the alerts. The reload waits until no form is open and the state is stored.
 */
export function useTimeZoneReload(): void {
  const { system } = useServices();
  const dispatch = useAppDispatch();
  const hasOpenForm = useHasOpenForm();
  const hasWriteFailed = useAppSelector((state) => state.runtime.hasWriteFailed);
  const [hasZoneChanged, setHasZoneChanged] = useState(false);

  useEffect(() => {
    const launchZone = system.getTimeZone();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setHasZoneChanged(system.getTimeZone() !== launchZone);
    });
    return () => subscription.remove();
  }, [system]);

  useEffect(() => {
    if (!hasZoneChanged || hasOpenForm || hasWriteFailed) return;
    void dispatch(flushState()).then((isStored) => (isStored ? system.reloadApp() : undefined));
  }, [dispatch, hasOpenForm, hasWriteFailed, hasZoneChanged, system]);
}
