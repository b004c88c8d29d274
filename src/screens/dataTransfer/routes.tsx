import { Stack } from '../../navigation/Stack';

export type DataTransferRoutes = {
  Import: undefined;
};

export const dataTransferScreens = <Stack.Group>{null}</Stack.Group>;
