import type { FakeStorage } from '../fakes/FakeContext';

/** `keyPrefix` separates the devices that share one origin. */
export function createBrowserStorage(keyPrefix: string): FakeStorage {
  return {
    getItem: (key) => localStorage.getItem(keyPrefix + key),
    setItem: (key, value) => localStorage.setItem(keyPrefix + key, value),
  };
}
