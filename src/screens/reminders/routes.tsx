import { Stack } from '../../navigation/Stack';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type ReminderRoutes = {
  NotificationSettings: undefined;
};

export const reminderScreens = (
  <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
