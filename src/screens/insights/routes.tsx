import { Stack } from '../../navigation/Stack';
import { InsightsScreen } from './InsightsScreen';

export type InsightsRoutes = {
  Insights: undefined;
};

export const insightsScreens = <Stack.Screen name="Insights" component={InsightsScreen} />;
