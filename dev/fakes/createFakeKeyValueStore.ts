import type { KeyValueStore } from '../../src/device/KeyValueStore';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export interface FakeKeyValueStore extends KeyValueStore, ResponseModeControls {
  getAllItems(): Record<string, string>;
}

export function createFakeKeyValueStore(
  context: FakeContext,
  fakeName: string = 'keyValueStore',
): FakeKeyValueStore {
  const { controls, respond } = createResponder(context, fakeName);
  const state = createStoredState<{ items: Record<string, string> }>(context, fakeName, {
    items: {},
  });
  return {
    ...controls,
    getItem: (key) => respond(() => state.get().items[key] ?? null),
    setItem: (key, value) =>
      respond(() => state.update({ items: { ...state.get().items, [key]: value } })),
    removeItem: (key) =>
      respond(() => {
        const items = { ...state.get().items };
        delete items[key];
        state.update({ items });
      }),
    removeAllItems: () => respond(() => state.update({ items: {} })),
    getAllItems: () => state.get().items,
  };
}
