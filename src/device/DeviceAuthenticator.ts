/** `unavailable` means that the device has no passcode. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

/** Biometrics, with the device passcode as the fallback. */
export interface DeviceAuthenticator {
  isAvailable(): Promise<boolean>;
  /** `reason` is shown in the system prompt. The app becomes inactive while the prompt is open. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}
