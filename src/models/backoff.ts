import { clamp } from 'lodash-es';
import { MINUTE_MS, SECOND_MS } from './time';

const MIN_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Returns the delay after `failureCount` consecutive failures. `jitter` is from 0 to 1. */
export function getBackoffDelay(failureCount: number, jitter: number = Math.random()): number {
  const upperBound = Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return clamp((upperBound * (1 + jitter)) / 2, MIN_DELAY_MS, MAX_DELAY_MS);
}
