import { Stack } from '../../navigation/Stack';

export type ReminderRoutes = {
  NotificationSettings: undefined;
};

export const reminderScreens = <Stack.Group>{null}</Stack.Group>;
