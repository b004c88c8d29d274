import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '../models/time';
import type { CheckInRoutes } from '../screens/checkIns/routes';
import type { DataTransferRoutes } from '../screens/dataTransfer/routes';
import type { InsightsRoutes } from '../screens/insights/routes';
import type { JournalRoutes } from '../screens/journal/routes';
import type { PlusRoutes } from '../screens/plus/routes';
import type { RecentlyDeletedRoutes } from '../screens/recentlyDeleted/routes';
import type { ReminderRoutes } from '../screens/reminders/routes';
import type { SearchRoutes } from '../screens/search/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { SyncRoutes } from '../screens/sync/routes';
import type { TaskRoutes } from '../screens/tasks/routes';
import type { TodayRoutes } from '../screens/today/routes';
import type { WidgetRoutes } from '../screens/widgets/routes';

export type TabRoutes = {
  today: undefined;
  tasks: undefined;
  /** With `date` the timeline jumps to that day. */
  timeline: { date: CalendarDate } | undefined;
  journal: undefined;
};

export type RootRoutes = { Main: NavigatorScreenParams<TabRoutes> | undefined } & CheckInRoutes &
  DataTransferRoutes &
  InsightsRoutes &
  JournalRoutes &
  PlusRoutes &
  RecentlyDeletedRoutes &
  ReminderRoutes &
  SearchRoutes &
  SettingsRoutes &
  SyncRoutes &
  TaskRoutes &
  TodayRoutes &
  WidgetRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
