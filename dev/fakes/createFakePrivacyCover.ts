import type { PrivacyCover } from '../../src/device/PrivacyCover';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';

export interface FakePrivacyCover extends PrivacyCover {
  isEnabled(): boolean;
}

export function createFakePrivacyCover(context: FakeContext): FakePrivacyCover {
  const state = createMemoryState(context, { isEnabled: false });
  return {
    setEnabled: (isEnabled) => state.update({ isEnabled }),
    isEnabled: () => state.get().isEnabled,
  };
}
