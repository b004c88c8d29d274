import { createKeyValueStore } from './createKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
    clear: async () => items.clear(),
  };
});

test('removes one item and keeps the others', async () => {
  const store = createKeyValueStore();
  await store.setItem('first', '1');
  await store.setItem('second', '2');

  await store.removeItem('first');

  expect([await store.getItem('first'), await store.getItem('second')]).toEqual([null, '2']);
});

test('removes all items', async () => {
  const store = createKeyValueStore();
  await store.setItem('first', '1');

  await store.removeAllItems();

  expect(await store.getItem('first')).toBeNull();
});
