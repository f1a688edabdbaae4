import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Weekday } from '../utils/dates';
import type { SessionKey } from './state';

export type TabRoutes = {
  Today: undefined;
  Stamps: undefined;
  Calendar: undefined;
  Schedule: undefined;
  MyPage: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `hasRunConflict` opens the screen with the "Pause the other session?" question. */
  Timer: SessionKey & { hasRunConflict?: boolean };
  /** Edits `templateId`, or creates a template with `weekday` preselected. */
  TemplateForm: { templateId?: string; weekday: Weekday };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
