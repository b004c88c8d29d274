import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRoutes } from '../navigation/routes';

export type AppNavigation = NativeStackNavigationProp<RootRoutes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
