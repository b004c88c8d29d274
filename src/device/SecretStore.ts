/** The iOS keychain or the Android keystore. */
export interface SecretStore {
  /** Resolves with null when `name` is absent. Rejects when the secret cannot be read. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
  removeAllSecrets(): Promise<void>;
}
