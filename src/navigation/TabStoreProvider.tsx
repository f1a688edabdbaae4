import { useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../store/hooks';

/**
 * Notifies a tab of store changes only while it is the selected tab, and once when it gains focus.
 * Tabs stay mounted, so otherwise every edit would render all five.
 */
export function TabStoreProvider({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  const tabStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        const tabs = navigation.getState();
        if (tabs?.routes[tabs.index]?.key === routeKey) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    }
    return { ...store, subscribe };
  }, [navigation, routeKey, store]);

  return <Provider store={tabStore}>{children}</Provider>;
}
