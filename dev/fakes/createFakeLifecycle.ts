import type { AppLifecycle, LifecycleState } from '../../src/device/AppLifecycle';
import { createEmitter } from './createEmitter';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
  /** Passes through `inactive`, as iOS does. */
  enterBackground(): void;
  enterForeground(): void;
}

export function createFakeLifecycle(context: FakeContext): FakeLifecycle {
  const state = createMemoryState<{ current: LifecycleState }>(context, { current: 'active' });
  const transitions = createEmitter<LifecycleState>();

  function setState(nextState: LifecycleState): void {
    if (nextState === state.get().current) return;
    state.update({ current: nextState });
    transitions.emit(nextState);
  }

  return {
    getState: () => state.get().current,
    subscribe: transitions.subscribe,
    setState,
    enterBackground() {
      if (state.get().current === 'active') setState('inactive');
      setState('background');
    },
    enterForeground: () => setState('active'),
  };
}
