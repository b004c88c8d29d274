import type { Clock } from '../../device/Clock';
import type { SyncType } from '../../models/record';
import { hasSyncReason } from '../../models/SyncError';
import { SECOND_MS } from '../../models/time';

const FAST_RESPONSE_MS = 2 * SECOND_MS;
const DEFAULT_LIMITS = { initialCount: 100, maxCount: 500, bytesPerRecord: 1024 };
const JOURNAL_LIMITS = { initialCount: 20, maxCount: 100, bytesPerRecord: 8 * 1024 };

/** Adapts the size of requests to the link, so that each one fits in the request timeout. */
export interface BatchSize {
  getRecordCount(): number;
  /** The payload limit of a push. A larger record is sent alone. */
  getByteCount(): number;
  /**
   * Sends a request of `recordCount` records. A timeout sets the size to half of that, and a fast
   * response to a request that `hasMore` records to follow doubles it.
   */
  measureRequest<Response>(request: {
    recordCount: number;
    send: () => Promise<Response>;
    hasMore: (response: Response) => boolean;
  }): Promise<Response>;
}

export function createBatchSize(clock: Clock, type: SyncType): BatchSize {
  const limits = type === 'journal' ? JOURNAL_LIMITS : DEFAULT_LIMITS;
  let count = limits.initialCount;

  return {
    getRecordCount: () => count,
    getByteCount: () => count * limits.bytesPerRecord,
    async measureRequest({ recordCount, send, hasMore }) {
      const startTime = clock.getMonotonicTime();
      try {
        const response = await send();
        if (hasMore(response) && clock.getMonotonicTime() - startTime < FAST_RESPONSE_MS) {
          count = Math.min(count * 2, limits.maxCount);
        }
        return response;
      } catch (error) {
        if (hasSyncReason(error, 'timeout')) {
          count = Math.ceil(recordCount / 2);
        }
        throw error;
      }
    },
  };
}
