import type { HapticEffect, Haptics } from '../../src/device/Haptics';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';

export interface FakeHaptics extends Haptics {
  listEffects(): HapticEffect[];
}

export function createFakeHaptics(context: FakeContext): FakeHaptics {
  const state = createMemoryState<{ effects: HapticEffect[] }>(context, { effects: [] });
  return {
    playEffect: (effect) => state.update({ effects: [...state.get().effects, effect] }),
    listEffects: () => state.get().effects,
  };
}
