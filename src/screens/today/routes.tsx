import type { CalendarDate } from '../../models/time';
import { EDITOR_OPTIONS, Stack } from '../../navigation/Stack';
import { PlanReviewScreen } from './review/PlanReviewScreen';

export type ProposalSource = 'planner' | 'ai';

export type TodayRoutes = {
  PlanReview: { source: ProposalSource; date: CalendarDate };
};

export const todayScreens = (
  <Stack.Group>
    <Stack.Screen name="PlanReview" component={PlanReviewScreen} options={EDITOR_OPTIONS} />
  </Stack.Group>
);
