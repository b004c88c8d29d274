import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Android lists the Plus widgets only if `offersPlusWidgets` is true; iOS always lists them. */
  writeSnapshot(snapshotJson: string, offersPlusWidgets: boolean): Promise<void>;
  /** Resolves with one `WidgetCheckIn` as JSON per element. */
  listCheckIns(): Promise<string[]>;
  removeCheckIns(ids: string[]): Promise<void>;
  removeAllData(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EvenlarkWidgets');
