import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../device/KeyValueStore';

/** The part of a zustand store that `useStore` needs. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface PersistedStoreDefinition<State> {
  key: string;
  schema: ZodType<State>;
  /** The state when nothing is stored. */
  initialState: State;
  /** The state when the stored value cannot be read or parsed. Defaults to `initialState`. */
  unreadableState?: State;
}

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Stores the merged state and then publishes it, so a failed write changes nothing. */
  update(change: Partial<State> | ((state: State) => Partial<State>)): Promise<void>;
}

export interface PersistedStores {
  create<State extends object>(definition: PersistedStoreDefinition<State>): PersistedStore<State>;
  loadAll(): Promise<void>;
  /** Empties the key-value store and returns every store to its initial state. */
  resetAll(): Promise<void>;
}

async function readState<State>(
  keyValueStore: KeyValueStore,
  definition: PersistedStoreDefinition<State>,
): Promise<State> {
  try {
    const json = await keyValueStore.getItem(definition.key);
    return json === null ? definition.initialState : definition.schema.parse(JSON.parse(json));
  } catch {
    return definition.unreadableState ?? definition.initialState;
  }
}

export function createPersistedStores(keyValueStore: KeyValueStore): PersistedStores {
  const mutex = new Mutex();
  const members: { load(): Promise<void>; reset(): void }[] = [];

  function create<State extends object>(
    definition: PersistedStoreDefinition<State>,
  ): PersistedStore<State> {
    const { setState, ...store } = createStore<State>(() => definition.initialState);
    members.push({
      load: async () => setState(await readState(keyValueStore, definition), true),
      reset: () => setState(definition.initialState, true),
    });
    return {
      ...store,
      update: (change) =>
        mutex.runExclusive(async () => {
          const previous = store.getState();
          const state = {
            ...previous,
            ...(typeof change === 'function' ? change(previous) : change),
          };
          await keyValueStore.setItem(definition.key, JSON.stringify(state));
          setState(state, true);
        }),
    };
  }

  return {
    create,
    loadAll: () =>
      mutex.runExclusive(async () => {
        await Promise.all(members.map((member) => member.load()));
      }),
    resetAll: () =>
      mutex.runExclusive(async () => {
        await keyValueStore.removeAllItems();
        members.forEach((member) => member.reset());
      }),
  };
}
