import { Stack } from '../../navigation/Stack';

export type RecentlyDeletedRoutes = {
  RecentlyDeleted: undefined;
};

export const recentlyDeletedScreens = <Stack.Group>{null}</Stack.Group>;
