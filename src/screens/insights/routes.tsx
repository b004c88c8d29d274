import { Stack } from '../../navigation/Stack';

export type InsightsRoutes = {
  Insights: undefined;
};

export const insightsScreens = <Stack.Group>{null}</Stack.Group>;
