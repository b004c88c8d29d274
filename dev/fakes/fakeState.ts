import type { FakeContext } from './FakeContext';

export interface FakeState<State> {
  get(): Readonly<State>;
  update(changes: Partial<State>): void;
}

/** State that an app restart resets. */
export function createMemoryState<State extends object>(
  context: FakeContext,
  initialState: State,
): FakeState<State> {
  let state = initialState;
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      context.changes.emit();
    },
  };
}

/** State that survives an app restart, stored as JSON under `key`. */
export function createStoredState<State extends object>(
  context: FakeContext,
  key: string,
  defaultState: State,
): FakeState<State> {
  const storedState = JSON.parse(context.storage.getItem(key) ?? '{}') as Partial<State>;
  const state = createMemoryState(context, { ...defaultState, ...storedState });
  context.storage.setItem(key, JSON.stringify(state.get()));
  return {
    get: state.get,
    update(changes) {
      context.storage.setItem(key, JSON.stringify({ ...state.get(), ...changes }));
      state.update(changes);
    },
  };
}
