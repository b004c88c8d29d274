import type { Clock } from '../device/Clock';

const TIME_SLICE_MS = 12;
/** Reading the monotonic clock is a native call, so it is not read for every record. */
const STEPS_PER_CLOCK_READ = 10;

/**
 * Returns a function to await after each step of a long computation. It lets the user interface
 * run once a time slice is used up.
 */
export function createYielder(clock: Clock): () => Promise<void> {
  let sliceStartTime = clock.getMonotonicTime();
  let stepCount = 0;

  return async () => {
    stepCount += 1;
    if (
      stepCount % STEPS_PER_CLOCK_READ === 0 &&
      clock.getMonotonicTime() - sliceStartTime > TIME_SLICE_MS
    ) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartTime = clock.getMonotonicTime();
    }
  };
}
