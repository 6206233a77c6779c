import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlanItem } from '../practice/plan';

export type TabRoutes = {
  Practice: undefined;
  Poses: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SessionDetail: { sessionId: string };
  /** With no id it makes a new session, starting from any poses given. */
  SessionEditor: { sessionId?: string; poseIds?: string[] };
  PoseDetail: { entryId: string; addedTo?: string };
  AddToSession: { entryId: string; poseIds: string[] };
  /** Camera setup and Live practice share a route, so the camera never restarts. */
  Coach: { sessionId: string | null; sessionName: string; items: PlanItem[] };
  Summary: { logId: string; fromHistory?: boolean };
  Safety: undefined;
  Terms: undefined;
  Notices: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  StackProps<'Tabs'>
>;
