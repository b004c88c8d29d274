import { z } from 'zod';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createFakeContext } from '../../dev/fakes/FakeContext';
import { createPersistedStores } from './createPersistedStores';

async function loadStore(keyValueStore = createFakeKeyValueStore(createFakeContext())) {
  const stores = createPersistedStores(keyValueStore);
  const store = stores.create({
    key: 'mode',
    schema: z.object({ mode: z.string() }),
    initialState: { mode: 'initial' },
    unreadableState: { mode: 'unreadable' },
  });
  await stores.loadAll();
  return { keyValueStore, stores, store };
}

it('loads the state that an earlier instance stored', async () => {
  const { keyValueStore, store } = await loadStore();

  await store.update({ mode: 'updated' });

  expect((await loadStore(keyValueStore)).store.getState()).toEqual({ mode: 'updated' });
});

it('uses unreadableState for a value that fails its schema', async () => {
  const { keyValueStore } = await loadStore();

  await keyValueStore.setItem('mode', '{"mode": 1}');

  expect((await loadStore(keyValueStore)).store.getState()).toEqual({ mode: 'unreadable' });
});

it('keeps its state when a write fails', async () => {
  const { keyValueStore, store } = await loadStore();
  keyValueStore.setMode('failing');

  await expect(store.update({ mode: 'updated' })).rejects.toThrow();

  expect(store.getState()).toEqual({ mode: 'initial' });
});

it('returns to the initial state on reset', async () => {
  const { stores, store } = await loadStore();
  await store.update({ mode: 'updated' });

  await stores.resetAll();

  expect(store.getState()).toEqual({ mode: 'initial' });
});
