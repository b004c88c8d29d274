import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

/**
 * The lock settings must be restored together with the database, so the backup rules of both
 * native projects name this storage.
 */
export function createKeyValueStore(): KeyValueStore {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    removeAllItems: () => AsyncStorage.clear(),
  };
}
