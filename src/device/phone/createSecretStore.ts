import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretStore } from '../SecretStore';

const SERVICE_PREFIX = 'app.evenlark.';

export function createSecretStore(): SecretStore {
  return {
    async getSecret(name) {
      const credentials = await getGenericPassword({ service: SERVICE_PREFIX + name });
      return credentials === false ? null : credentials.password;
    },
    async setSecret(name, value) {
      const result = await setGenericPassword(name, value, {
        service: SERVICE_PREFIX + name,
        // A notification action starts the app while the device is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`The keychain did not store the secret ${name}`);
      }
    },
    async removeSecret(name) {
      await resetGenericPassword({ service: SERVICE_PREFIX + name });
    },
    async removeAllSecrets() {
      const services = await getAllGenericPasswordServices();
      for (const service of services.filter((name) => name.startsWith(SERVICE_PREFIX))) {
        await resetGenericPassword({ service });
      }
    },
  };
}
