import { Stack } from '../../navigation/Stack';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';

export type RecentlyDeletedRoutes = {
  RecentlyDeleted: undefined;
};

export const recentlyDeletedScreens = (
  <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
);
