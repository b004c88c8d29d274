import { getBackoffDelay } from '../../models/backoff';
import type { SyncType } from '../../models/record';
import { SyncError } from '../../models/SyncError';
import { HOUR_MS } from '../../models/time';

const MAX_RETRY_AFTER_MS = HOUR_MS;

export interface SchedulerOptions {
  signal: AbortSignal;
  syncType(type: SyncType): Promise<void>;
  onStart(): void;
  onSuccess(): void;
  onFailure(error: unknown): void;
}

export interface SyncScheduler {
  /** Syncs `types` now, or after the backoff delay when the latest run failed. */
  requestSync(types: SyncType[]): void;
  /** Skips the backoff delay. Resolves when `types` are synced or a new run fails. Never rejects. */
  syncNow(types: SyncType[]): Promise<void>;
}

/** Syncs one type at a time, and retries with backoff until `signal` aborts. */
export function createSyncScheduler(options: SchedulerOptions): SyncScheduler {
  const { signal } = options;
  const pendingTypes = new Set<SyncType>();
  let currentRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    const retryAfterMs = error instanceof SyncError ? error.retryAfterMs : 0;
    const delayMs = Math.max(
      getBackoffDelay(failureCount),
      Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
    );
    retryTimer = setTimeout(() => void startRun(), delayMs);
  }

  async function syncPendingTypes(): Promise<void> {
    options.onStart();
    // Iteration also visits the types that are added during the run.
    for (const type of pendingTypes) {
      pendingTypes.delete(type);
      try {
        await options.syncType(type);
      } catch (error) {
        // The failed type goes last, so that it cannot block the others.
        pendingTypes.add(type);
        currentRun = null;
        if (!signal.aborted) {
          scheduleRetry(error);
          options.onFailure(error);
        }
        return;
      }
    }
    currentRun = null;
    failureCount = 0;
    if (!signal.aborted) {
      options.onSuccess();
    }
  }

  /** Joins the current run, if there is one. */
  async function startRun(): Promise<void> {
    if (pendingTypes.size > 0 && !signal.aborted) {
      clearTimeout(retryTimer);
      retryTimer = undefined;
      currentRun ??= syncPendingTypes();
    }
    await currentRun;
  }

  return {
    async syncNow(types) {
      types.forEach((type) => pendingTypes.add(type));
      const hasJoinedRun = currentRun !== null;
      await startRun();
      // A run that began earlier can fail for a cause that has passed, such as a suspended app.
      if (hasJoinedRun && failureCount > 0) {
        await startRun();
      }
    },
    requestSync(types) {
      types.forEach((type) => pendingTypes.add(type));
      if (retryTimer === undefined) {
        void startRun();
      }
    },
  };
}
