import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';

export const RESPONSE_MODES = ['normal', 'slow', 'failing'] as const;

export type ResponseMode = (typeof RESPONSE_MODES)[number];

export interface ResponseModeControls {
  getMode(): ResponseMode;
  setMode(mode: ResponseMode): void;
}

interface Responder {
  controls: ResponseModeControls;
  /** Runs `operation` at once, runs it after a delay, or rejects, according to the mode. */
  respond<Result>(operation: () => Result | Promise<Result>): Promise<Result>;
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function createResponder(context: FakeContext, fakeName: string): Responder {
  const state = createStoredState<{ mode: ResponseMode }>(context, `${fakeName}.mode`, {
    mode: 'normal',
  });
  return {
    controls: { getMode: () => state.get().mode, setMode: (mode) => state.update({ mode }) },
    async respond(operation) {
      const { mode } = state.get();
      if (mode === 'failing') throw new Error(`${fakeName} is in mode "failing"`);
      if (mode === 'slow') await waitForDelay(context.slowResponseMs);
      return operation();
    },
  };
}
