import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '../../src/device/DeviceAuthenticator';
import type { FakeLifecycle } from './createFakeLifecycle';
import type { FakeContext } from './FakeContext';
import { createMemoryState, createStoredState } from './fakeState';

export const AUTHENTICATOR_MODES = [
  'success',
  'cancelled',
  'failed',
  'unavailable',
  'hold',
] as const;

/** The result of every prompt. `hold` keeps a prompt open until `resolvePrompt`. */
export type AuthenticatorMode = (typeof AUTHENTICATOR_MODES)[number];

export interface FakeAuthenticator extends DeviceAuthenticator {
  getMode(): AuthenticatorMode;
  setMode(mode: AuthenticatorMode): void;
  getPromptCount(): number;
  /** Null when no prompt is held open. */
  getOpenPromptReason(): string | null;
  resolvePrompt(result: AuthenticationResult): void;
}

interface OpenPrompt {
  reason: string;
  resolve(result: AuthenticationResult): void;
}

export function createFakeAuthenticator(
  context: FakeContext,
  lifecycle: FakeLifecycle,
): FakeAuthenticator {
  const settings = createStoredState<{ mode: AuthenticatorMode }>(context, 'authenticator', {
    mode: 'success',
  });
  const prompts = createMemoryState<{ count: number; open: OpenPrompt | null }>(context, {
    count: 0,
    open: null,
  });

  function holdPrompt(reason: string): Promise<AuthenticationResult> {
    return new Promise((resolve) => prompts.update({ open: { reason, resolve } }));
  }

  return {
    isAvailable: async () => settings.get().mode !== 'unavailable',
    async authenticate(reason) {
      const { mode } = settings.get();
      if (mode === 'unavailable') return mode;
      prompts.update({ count: prompts.get().count + 1 });
      // The system shows one prompt at a time.
      if (prompts.get().open) return 'cancelled';

      if (lifecycle.getState() === 'active') lifecycle.setState('inactive');
      const result = await (mode === 'hold' ? holdPrompt(reason) : Promise.resolve(mode));
      if (lifecycle.getState() === 'inactive') lifecycle.setState('active');
      return result;
    },
    getMode: () => settings.get().mode,
    setMode: (mode) => settings.update({ mode }),
    getPromptCount: () => prompts.get().count,
    getOpenPromptReason: () => prompts.get().open?.reason ?? null,
    resolvePrompt(result) {
      const { open } = prompts.get();
      if (!open) throw new Error(`Cannot resolve with "${result}": no prompt is open`);
      prompts.update({ open: null });
      open.resolve(result);
    },
  };
}
