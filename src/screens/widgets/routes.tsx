import { Stack } from '../../navigation/Stack';
import { WidgetSettingsScreen } from './WidgetSettingsScreen';

export type WidgetRoutes = {
  WidgetSettings: undefined;
};

export const widgetScreens = (
  <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
);
