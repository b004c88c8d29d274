import { Stack } from '../../navigation/Stack';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export type DataTransferRoutes = {
  Import: undefined;
  Export: undefined;
};

export const dataTransferScreens = (
  <Stack.Group>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </Stack.Group>
);
