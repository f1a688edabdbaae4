import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useHasOpenForm } from '../context/OpenFormsContext';
import { useServices } from '../context/ServicesContext';
import { listAllSessions } from '../domain/dayRecords';
import { getSessionKey } from '../domain/session';
import { useAppStore } from '../store/hooks';
import type { StackRoutes } from '../types/navigation';

interface AlertTap {
  sessionId: string | null;
}

/** Opens a tapped alert's Timer, or Today if it has no session. Waits while a form is open. */
export function AlertTapRouter({
  navigation,
}: {
  navigation: NavigationContainerRef<StackRoutes>;
}): null {
  const { alertScheduler } = useServices();
  const store = useAppStore();
  const hasOpenForm = useHasOpenForm();
  const [latestTap, setLatestTap] = useState<AlertTap | null>(null);
  const handledTap = useRef<AlertTap | null>(null);

  useEffect(
    () => alertScheduler.subscribeToTaps((sessionId) => setLatestTap({ sessionId })),
    [alertScheduler],
  );

  useEffect(() => {
    if (hasOpenForm || latestTap === null || latestTap === handledTap.current) return;
    handledTap.current = latestTap;
    const sessions = listAllSessions(store.getState().study);
    const session = sessions.find(
      ({ id, status }) => id === latestTap.sessionId && status !== 'skipped',
    );
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    if (session) navigation.navigate('Timer', getSessionKey(session));
  }, [hasOpenForm, latestTap, navigation, store]);

  return null;
}
