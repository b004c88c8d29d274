import { createEmitter, type Emitter } from './createEmitter';

/** Holds what a phone keeps across an app restart. */
export interface FakeStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

/** What the fakes of one device share. */
export interface FakeContext {
  storage: FakeStorage;
  /** Emits after the state of any fake changes. */
  changes: Emitter;
  /** The real-time delay of a call in `slow` mode. */
  slowResponseMs: number;
}

export function createMemoryStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
  };
}

export function createFakeContext({
  storage = createMemoryStorage(),
  slowResponseMs = 3000,
}: Partial<Pick<FakeContext, 'storage' | 'slowResponseMs'>> = {}): FakeContext {
  return { storage, slowResponseMs, changes: createEmitter() };
}
