import { Stack } from '../../navigation/Stack';
import { RecoveryKeyScreen } from './account/RecoveryKeyScreen';
import { SyncAccountScreen } from './account/SyncAccountScreen';
import { DeleteAllDataScreen } from './erase/DeleteAllDataScreen';
import { SignInScreen } from './signIn/SignInScreen';

export type SyncRoutes = {
  SignIn: undefined;
  SyncAccount: undefined;
  RecoveryKey: undefined;
  DeleteAllData: undefined;
};

export const syncScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SyncAccount" component={SyncAccountScreen} />
    <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
    <Stack.Screen name="DeleteAllData" component={DeleteAllDataScreen} />
  </Stack.Group>
);
