import type { NetworkMonitor } from '../../src/device/NetworkMonitor';
import { createEmitter } from './createEmitter';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** Changes what the monitor reports. It does not block requests. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(context: FakeContext): FakeNetworkMonitor {
  const state = createStoredState(context, 'networkMonitor', { isOnline: true });
  const transitions = createEmitter<boolean>();
  return {
    isOnline: () => state.get().isOnline,
    subscribe: transitions.subscribe,
    setOnline(isOnline) {
      if (isOnline === state.get().isOnline) return;
      state.update({ isOnline });
      transitions.emit(isOnline);
    },
  };
}
