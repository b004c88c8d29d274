import {
  createNavigatorFactory,
  type NavigatorTypeBagBase,
  type TypedNavigator,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SyncBanner } from '../screens/sync/SyncBanner';
import { QuickAddSheet } from '../screens/tasks/quickAdd/QuickAddSheet';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { BottomBar } from './BottomBar';
import type { TabRoutes } from './routes';
import { TabNavigator, type TabBarState } from './TabNavigator';

interface TabTypes extends NavigatorTypeBagBase {
  ParamList: TabRoutes;
  Navigator: typeof TabNavigator;
}

const Tabs = createNavigatorFactory(TabNavigator)() as TypedNavigator<TabTypes, undefined>;

function TabBar(barState: TabBarState): ReactNode {
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  return (
    <>
      <SyncBanner />
      <BottomBar {...barState} onPressAdd={() => setIsQuickAddOpen(true)} />
      <QuickAddSheet isOpen={isQuickAddOpen} onClose={() => setIsQuickAddOpen(false)} />
    </>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator renderBar={(barState) => <TabBar {...barState} />}>
      <Tabs.Screen name="today" component={TodayScreen} />
      <Tabs.Screen name="tasks" component={TasksScreen} />
      <Tabs.Screen name="timeline" component={TimelineScreen} />
      <Tabs.Screen name="journal" component={JournalScreen} />
    </Tabs.Navigator>
  );
}
