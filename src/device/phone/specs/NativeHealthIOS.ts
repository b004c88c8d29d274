import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>;
  requestAccess(): Promise<void>;
  /** `valenceClassification` is HealthKit's raw value, from 1 to 7. */
  getLatestStateOfMind(): Promise<{
    valence: number;
    valenceClassification: number;
    isDailyMood: boolean;
    at: number;
  } | null>;
}

export default TurboModuleRegistry.get<Spec>('EvenlarkHealthIOS');
