import { uniqueId } from 'lodash-es';
import { z } from 'zod';
import type { PlanModel } from '../PlanModel';
import type { Spec as NativePlanModel } from './specs/NativePlanModelIOS';

const availabilitySchema = z.enum([
  'available',
  'unsupported',
  'systemOff',
  'language',
  'downloading',
]);

const UNSUPPORTED_PLAN_MODEL: PlanModel = {
  getAvailability: () => Promise.resolve('unsupported'),
  generate: () => Promise.reject(new Error('The plan model is unsupported on this platform')),
};

/** `nativePlanModel` is null on Android, where ML Kit would send usage metrics to Google. */
export function createPlanModel(nativePlanModel: NativePlanModel | null): PlanModel {
  if (nativePlanModel === null) {
    return UNSUPPORTED_PLAN_MODEL;
  }
  return {
    getAvailability: async () => availabilitySchema.parse(await nativePlanModel.getAvailability()),

    generate: ({ instructions, input, taskIds }, signal) =>
      new Promise((resolve, reject) => {
        const abortError = new Error('Plan generation was aborted');
        if (signal.aborted) {
          reject(abortError);
          return;
        }
        const requestId = uniqueId();
        // Native cancellation is cooperative, so the promise does not wait for it.
        const cancelGeneration = (): void => {
          nativePlanModel.cancelGeneration(requestId);
          reject(abortError);
        };
        signal.addEventListener('abort', cancelGeneration);
        nativePlanModel
          .generate(requestId, instructions, input, taskIds)
          .finally(() => signal.removeEventListener('abort', cancelGeneration))
          .then(resolve, reject);
      }),
  };
}
