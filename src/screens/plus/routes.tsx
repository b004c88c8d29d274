import { Stack } from '../../navigation/Stack';

export type PlusRoutes = {
  Paywall: undefined;
};

export const plusScreens = <Stack.Group>{null}</Stack.Group>;
