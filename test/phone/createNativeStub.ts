/** Creates a native module whose every method is a Jest mock, from `implementations` if present. */
export function createNativeStub<Spec extends object>(
  implementations: Partial<Spec> = {},
): jest.Mocked<Spec> {
  const mocks = new Map<PropertyKey, jest.Mock>();
  return new Proxy(implementations, {
    get(target, name) {
      if (!mocks.has(name)) {
        mocks.set(name, jest.fn(Reflect.get(target, name) as () => unknown));
      }
      return mocks.get(name);
    },
  }) as jest.Mocked<Spec>;
}

/** Stands in for a TurboModule's event emitter. */
export function createNativeEvent(): {
  subscribe: (listener: () => void) => { remove: () => void };
  emit: () => void;
} {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: () => listeners.forEach((listener) => listener()),
  };
}
