import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `fieldsJson` is a `SystemReminderFields` as JSON. */
export interface Spec extends TurboModule {
  /** Resolves with a `PermissionStatus`. */
  getAccess(): Promise<string>;
  requestAccess(): Promise<string>;
  createReminder(fieldsJson: string): Promise<string>;
  updateReminder(linkId: string, fieldsJson: string): Promise<void>;
  removeReminder(linkId: string): Promise<void>;
  /** Resolves with a `SystemReminderStatus`. */
  getStatus(linkId: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('EvenlarkRemindersIOS');
