import { Stack } from '../../navigation/Stack';
import { DocumentScreen } from './DocumentScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  Document: { name: 'privacy' | 'terms' };
};

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Document" component={DocumentScreen} />
  </Stack.Group>
);
