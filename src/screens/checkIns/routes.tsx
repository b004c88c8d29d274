import { EDITOR_OPTIONS, Stack } from '../../navigation/Stack';
import { CheckInEditorScreen } from './CheckInEditorScreen';

export type CheckInRoutes = {
  /** Without `checkInId` it creates a check-in. */
  CheckInEditor: { checkInId?: string } | undefined;
};

export const checkInScreens = (
  <Stack.Screen
    name="CheckInEditor"
    component={CheckInEditorScreen}
    options={EDITOR_OPTIONS}
    getId={({ params }) => params?.checkInId ?? 'new'}
  />
);
