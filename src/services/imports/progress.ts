import type { Clock } from '../../device/Clock';
import type { Steps } from '../../models/imports/ParsedImport';
import { createYielder } from '../createYielder';

export interface ProgressOptions {
  /** Once it is aborted, the operation rejects at its next step. */
  signal?: AbortSignal;
  /** Receives the completed fraction, in whole percents. */
  onProgress?: (fraction: number) => void;
}

/** Takes the completed fraction, and throws when the operation is aborted. */
export type ProgressReporter = (fraction: number) => void;

/** Like `ProgressReporter`, and lets the user interface run when the time slice is used up. */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createProgressReporter({ signal, onProgress }: ProgressOptions): ProgressReporter {
  let lastPercentage = -1;
  return (fraction) => {
    const percentage = Math.floor(fraction * 100);
    if (percentage > lastPercentage) {
      lastPercentage = percentage;
      onProgress?.(percentage / 100);
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted === true) {
      throw new Error(`The operation was aborted at fraction=${fraction}`);
    }
  };
}

export function createCheckpoint(clock: Clock, options: ProgressOptions): Checkpoint {
  const reportProgress = createProgressReporter(options);
  const yieldToInterface = createYielder(clock);
  return (fraction) => {
    reportProgress(fraction);
    return yieldToInterface();
  };
}

export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (fraction) => checkpoint(start + fraction * (end - start));
}

export async function runSteps<Result>(
  steps: Steps<Result>,
  checkpoint: Checkpoint,
): Promise<Result> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done === true) {
      return step.value;
    }
    await checkpoint(step.value);
  }
}
