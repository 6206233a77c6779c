import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlanItem } from '../practice/plan';

export type TabRoutes = {
  Practice: undefined;
  Poses: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Camera setup and Live practice share a route, so the camera never restarts. */
  Coach: { sessionId: string | null; sessionName: string; items: PlanItem[] };
  Summary: { logId: string };
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
