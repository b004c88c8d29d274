import { createStore } from 'zustand/vanilla';
import type { PlanModelAvailability, PlanPrompt } from '../../device/PlanModel';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { buildPlanPrompt, parsePlanResponse } from '../../models/planPrompt';
import { SECOND_MS, type CalendarDate } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { buildProposal, readPlanningInput, type PlanProposal } from '../planner/planProposal';
import type { PlusService } from '../plus/createPlusService';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToForeground } from '../subscribeToForeground';
import { readPromptData } from './readPromptData';

export const GENERATION_TIMEOUT_MS = 45 * SECOND_MS;

export interface AiPlanService {
  /** `availability` is null until the model has answered. */
  store: ReadonlyStore<{ availability: PlanModelAvailability | null }>;
  refreshAvailability(): Promise<PlanModelAvailability>;
  /**
   * Rejects without Plus or an available model, when `signal` aborts, and when the response is
   * refused, late, malformed or names no open task. Without open tasks, the model is not called.
   */
  proposePlan(date: CalendarDate, signal: AbortSignal): Promise<PlanProposal>;
  start(): Unsubscribe;
}

export function createAiPlanService({
  database,
  device,
  i18n,
  plus,
}: ServiceContext & { plus: PlusService }): AiPlanService {
  const { planModel, clock, lifecycle } = device;
  const store = createStore<{ availability: PlanModelAvailability | null }>(() => ({
    availability: null,
  }));

  async function refreshAvailability(): Promise<PlanModelAvailability> {
    const availability = await planModel.getAvailability().catch(() => 'unsupported' as const);
    store.setState({ availability });
    return availability;
  }

  async function generateWithTimeout(prompt: PlanPrompt, signal: AbortSignal): Promise<string> {
    if (signal.aborted) {
      throw new Error('signal aborted before the generation started');
    }
    const controller = new AbortController();
    const abortGeneration = (): void => controller.abort();
    const timer = setTimeout(abortGeneration, GENERATION_TIMEOUT_MS);
    signal.addEventListener('abort', abortGeneration);
    try {
      return await planModel.generate(prompt, controller.signal);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortGeneration);
    }
  }

  async function proposePlan(date: CalendarDate, signal: AbortSignal): Promise<PlanProposal> {
    if (!plus.store.getState().isPlusActive) {
      throw new Error('isPlusActive is false; an AI plan requires Plus');
    }
    const availability = await refreshAvailability();
    if (availability !== 'available') {
      throw new Error(`availability is "${availability}"; it must be "available"`);
    }
    const input = await readPlanningInput(database, date, clock);
    if (input.rankedCandidates.length === 0) {
      return buildProposal(database, input, [], i18n.t);
    }
    const { prompt, taskIdsByShortId } = buildPlanPrompt(await readPromptData(database, input));
    const items = parsePlanResponse(await generateWithTimeout(prompt, signal), taskIdsByShortId);
    const proposal = await buildProposal(database, input, items, i18n.t);
    if (proposal.entries.length === 0) {
      throw new Error('The response names no open task');
    }
    return proposal;
  }

  return {
    store,
    refreshAvailability,
    proposePlan,
    start() {
      void refreshAvailability();
      return subscribeToForeground(lifecycle, () => void refreshAvailability());
    },
  };
}
