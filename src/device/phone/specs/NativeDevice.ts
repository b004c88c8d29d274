import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getAppVersion(): string;
  /** The build setting `EVENLARK_SYNC_SERVER_URL`, or an empty string. */
  getSyncServerUrl(): string;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  /** Milliseconds since boot, including sleep. */
  getMonotonicTime(): number;
  /** Seconds east of UTC at `instant`, in the device's current time zone. */
  getUtcOffsetSeconds(instant: number): number;
  /** Enables `onTimeChange`. An event that is emitted before JavaScript is bound crashes. */
  startObservingTime(): void;
  /** The URL that connected the iOS scene. Always null on Android. */
  getSceneUrl(): Promise<string | null>;
  canAuthenticate(): Promise<boolean>;
  /** Resolves with an `AuthenticationResult`. */
  authenticate(reason: string): Promise<string>;
  setPrivacyCoverEnabled(isEnabled: boolean): void;
  /** Replaces malformed sequences with U+FFFD. */
  decodeUtf8(base64: string): Promise<string>;
  /** Appends `text` as UTF-8 to the existing file at `path`. Rejects when the disk is full. */
  appendText(path: string, text: string): Promise<void>;
  /** Emitted when the time or the time zone is set. */
  readonly onTimeChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EvenlarkDevice');
