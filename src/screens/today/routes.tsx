import { Stack } from '../../navigation/Stack';

export type TodayRoutes = {
  PlanReview: { source: 'planner' | 'ai' };
};

export const todayScreens = <Stack.Group>{null}</Stack.Group>;
