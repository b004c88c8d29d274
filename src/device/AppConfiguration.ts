export interface AppConfiguration {
  appVersion: string;
  /** Null when the build names no sync server; sign-in then asks for an address. */
  syncServerUrl: string | null;
  /** Whether an `http:` sync server is accepted. False in release builds. */
  allowsInsecureServer: boolean;
}
