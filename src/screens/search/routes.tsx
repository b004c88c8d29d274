import { Stack } from '../../navigation/Stack';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens = <Stack.Group>{null}</Stack.Group>;
