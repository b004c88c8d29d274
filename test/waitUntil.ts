import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 15_000;

/** Retries `assert` until it stops throwing, and rethrows its last error after `timeoutMs`. */
export async function waitUntil(
  assert: () => unknown,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      await assert();
      return;
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}
