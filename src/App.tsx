import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './context/ServicesContext';
import { useDeviceLanguage } from './hooks/useDeviceLanguage';
import { useStoreLoader } from './hooks/useStoreLoader';
import { i18n } from './i18n';
import { LoadedApp } from './LoadedApp';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { eraseStorage } from './store/persistence/recovery';
import { darkTheme, lightTheme, ThemeContext } from './theme/theme';
import { fontAssets } from './theme/typography';
import type { Services } from './types/services';

const FONTS = { ...fontAssets, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();
// Starts here to overlap with module evaluation. useFonts reports the outcome.
void Promise.allSettled([loadAsync(FONTS)]);

export function App({ services }: { services: Services }): ReactElement {
  useDeviceLanguage();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { loadState, retryLoad } = useStoreLoader(services);
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && loadState.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeContext value={theme}>
            <I18nextProvider i18n={i18n}>
              <StatusBar style="auto" />
              {isReady && loadState.status === 'loaded' && <LoadedApp store={loadState.store} />}
              {isReady && loadState.status === 'failed' && (
                <RecoveryScreen
                  cause={loadState.cause}
                  onRetry={retryLoad}
                  onReset={() => eraseStorage(services)}
                />
              )}
            </I18nextProvider>
          </ThemeContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
