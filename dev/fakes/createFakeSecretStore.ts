import type { SecretStore } from '../../src/device/SecretStore';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import type { FakeContext } from './FakeContext';
import type { ResponseModeControls } from './responseMode';

export interface FakeSecretStore extends SecretStore, ResponseModeControls {
  getAllSecrets(): Record<string, string>;
}

export function createFakeSecretStore(context: FakeContext): FakeSecretStore {
  const store = createFakeKeyValueStore(context, 'secretStore');
  return {
    getSecret: store.getItem,
    setSecret: store.setItem,
    removeSecret: store.removeItem,
    removeAllSecrets: store.removeAllItems,
    getAllSecrets: store.getAllItems,
    getMode: store.getMode,
    setMode: store.setMode,
  };
}
