import type { PlanModel, PlanModelAvailability, PlanPrompt } from '../../src/device/PlanModel';
import { buildPlanResponse } from './buildPlanResponse';
import type { FakeContext } from './FakeContext';
import { createMemoryState, createStoredState } from './fakeState';
import { waitForDelay } from './responseMode';

export const PLAN_MODEL_MODES = [
  'normal',
  'slow',
  'empty',
  'malformed',
  'refusing',
  'unresponsive',
] as const;

/** `unresponsive` settles only when the caller aborts. */
export type PlanModelMode = (typeof PLAN_MODEL_MODES)[number];

type ResponseScript = (prompt: PlanPrompt) => string | Promise<string>;

export interface FakePlanModel extends PlanModel {
  getCurrentAvailability(): PlanModelAvailability;
  setAvailability(availability: PlanModelAvailability): void;
  getMode(): PlanModelMode;
  setMode(mode: PlanModelMode): void;
  /** Replaces the answer of the `normal` and `slow` modes. Null restores the default. */
  setScript(script: ResponseScript | null): void;
  listPrompts(): PlanPrompt[];
}

export function createFakePlanModel(context: FakeContext): FakePlanModel {
  const settings = createStoredState<{ availability: PlanModelAvailability; mode: PlanModelMode }>(
    context,
    'planModel',
    { availability: 'available', mode: 'normal' },
  );
  const calls = createMemoryState<{ prompts: PlanPrompt[] }>(context, { prompts: [] });
  let buildResponse: ResponseScript = buildPlanResponse;

  async function respond(prompt: PlanPrompt): Promise<string> {
    const { availability, mode } = settings.get();
    if (availability !== 'available') throw new Error(`availability is "${availability}"`);
    switch (mode) {
      case 'normal':
        return buildResponse(prompt);
      case 'slow':
        await waitForDelay(context.slowResponseMs);
        return buildResponse(prompt);
      case 'empty':
        return '{"items":[]}';
      case 'malformed':
        return '{"items":[{"taskId":';
      case 'refusing':
        throw new Error('The model refused the prompt');
      case 'unresponsive':
        return new Promise(() => {});
    }
  }

  return {
    getAvailability: async () => settings.get().availability,
    generate(prompt, signal) {
      calls.update({ prompts: [...calls.get().prompts, prompt] });
      return new Promise((resolve, reject) => {
        const rejectAsAborted = (): void => reject(new Error('Generation was aborted'));
        if (signal.aborted) return rejectAsAborted();
        signal.addEventListener('abort', rejectAsAborted);
        respond(prompt).then(resolve, reject);
      });
    },
    getCurrentAvailability: () => settings.get().availability,
    setAvailability: (availability) => settings.update({ availability }),
    getMode: () => settings.get().mode,
    setMode: (mode) => settings.update({ mode }),
    setScript(script) {
      buildResponse = script ?? buildPlanResponse;
    },
    listPrompts: () => calls.get().prompts,
  };
}
