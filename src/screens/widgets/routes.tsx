import { Stack } from '../../navigation/Stack';

export type WidgetRoutes = {
  WidgetSettings: undefined;
};

export const widgetScreens = <Stack.Group>{null}</Stack.Group>;
