import { EDITOR_OPTIONS, Stack } from '../../navigation/Stack';
import { PaywallScreen } from './PaywallScreen';

export type PlusRoutes = {
  Paywall: undefined;
};

export const plusScreens = (
  <Stack.Screen name="Paywall" component={PaywallScreen} options={EDITOR_OPTIONS} />
);
