import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { TemplateFormScreen } from '../screens/schedule/TemplateFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { type Theme, useTheme } from '../theme/theme';
import type { StackRoutes } from '../types/navigation';
import { AlertTapRouter } from './AlertTapRouter';
import { BottomTabs } from './BottomTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.error,
    },
  };
}

const stackNavigator = (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Tabs" component={BottomTabs} />
    <Stack.Screen name="Timer" component={TimerScreen} />
    <Stack.Screen name="TemplateForm" component={TemplateFormScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Navigator>
);

export function AppStack(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      {stackNavigator}
      {isReady && <AlertTapRouter navigation={navigation} />}
    </NavigationContainer>
  );
}
