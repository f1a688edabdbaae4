import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { StampsScreen } from '../screens/stamps/StampsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { typography } from '../theme/typography';
import type { TabRoutes } from '../types/navigation';
import { TabStoreProvider } from './TabStoreProvider';

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS = {
  Today: 'today',
  Stamps: 'ribbon',
  Calendar: 'calendar',
  Schedule: 'list',
  MyPage: 'person',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

export function BottomTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabStoreProvider>{children}</TabStoreProvider>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        // The default label on iOS appends "tab, 1 of 5" in English.
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.captionBold, fontSize: 11 },
        tabBarStyle: {
          elevation: 0,
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xs,
        },
        tabBarIcon: ({ focused, color }) => {
          const icon = TAB_ICONS[route.name];
          return <Icon name={focused ? icon : `${icon}-outline`} size={22} tint={color} />;
        },
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Stamps" component={StampsScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Schedule" component={ScheduleScreen} />
      <Tabs.Screen name="MyPage" component={MyPageScreen} />
    </Tabs.Navigator>
  );
}
