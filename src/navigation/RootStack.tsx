import type { ReactElement } from 'react';
import { checkInScreens } from '../screens/checkIns/routes';
import { dataTransferScreens } from '../screens/dataTransfer/routes';
import { insightsScreens } from '../screens/insights/routes';
import { journalScreens } from '../screens/journal/routes';
import { plusScreens } from '../screens/plus/routes';
import { recentlyDeletedScreens } from '../screens/recentlyDeleted/routes';
import { reminderScreens } from '../screens/reminders/routes';
import { searchScreens } from '../screens/search/routes';
import { settingsScreens } from '../screens/settings/routes';
import { syncScreens } from '../screens/sync/routes';
import { taskScreens } from '../screens/tasks/routes';
import { todayScreens } from '../screens/today/routes';
import { widgetScreens } from '../screens/widgets/routes';
import { MainScreen } from './MainScreen';
import { popInsteadOfReorder } from './popInsteadOfReorder';
import { Stack } from './Stack';

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={popInsteadOfReorder}>
      <Stack.Screen name="Main" component={MainScreen} />
      {checkInScreens}
      {dataTransferScreens}
      {insightsScreens}
      {journalScreens}
      {plusScreens}
      {recentlyDeletedScreens}
      {reminderScreens}
      {searchScreens}
      {settingsScreens}
      {syncScreens}
      {taskScreens}
      {todayScreens}
      {widgetScreens}
    </Stack.Navigator>
  );
}
