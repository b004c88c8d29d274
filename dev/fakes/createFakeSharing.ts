import type { Sharing } from '../../src/device/Sharing';
import type { FakeContext } from './FakeContext';
import { createMemoryState } from './fakeState';

export interface FakeSharing extends Sharing {
  getCopiedText(): string | null;
  listSharedTexts(): string[];
}

export function createFakeSharing(context: FakeContext): FakeSharing {
  const state = createMemoryState<{ copiedText: string | null; sharedTexts: string[] }>(context, {
    copiedText: null,
    sharedTexts: [],
  });
  return {
    copyText: (copiedText) => state.update({ copiedText }),
    shareText: async (text) => state.update({ sharedTexts: [...state.get().sharedTexts, text] }),
    getCopiedText: () => state.get().copiedText,
    listSharedTexts: () => state.get().sharedTexts,
  };
}
