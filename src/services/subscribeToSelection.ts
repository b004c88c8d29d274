import type { Unsubscribe } from '../device/Unsubscribe';
import type { ReadonlyStore } from '../store/createPersistedStores';

/** Calls `listener` when the primitive value that `select` reads from the store changes. */
export function subscribeToSelection<State>(
  store: ReadonlyStore<State>,
  select: (state: State) => string | number | boolean | null,
  listener: () => unknown,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (select(state) !== select(previousState)) {
      listener();
    }
  });
}
