import { Stack } from '../../navigation/Stack';

export type CheckInRoutes = {
  /** Without `checkInId` it creates a check-in. */
  CheckInEditor: { checkInId?: string } | undefined;
};

export const checkInScreens = <Stack.Group>{null}</Stack.Group>;
