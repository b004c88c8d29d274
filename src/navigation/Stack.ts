import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/**
 * Editors slide up, but are not native modals: on iOS those would appear above the lock screen, the
 * sheets and the Undo bar.
 */
export const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
