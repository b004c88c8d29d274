import { Stack } from '../../navigation/Stack';

export type SyncRoutes = {
  SignIn: undefined;
};

export const syncScreens = <Stack.Group>{null}</Stack.Group>;
