export type SyncErrorReason =
  | 'unreachable'
  | 'timeout'
  | 'serverFailure'
  | 'rateLimited'
  | 'unauthorized'
  | 'refused'
  | 'wrongCode'
  | 'expiredCode'
  | 'tooManyAttempts'
  | 'keyConflict'
  | 'mistypedKey'
  | 'otherAccountKey';

/** An expected failure of sign-in or sync. Its message holds no address, token or content. */
export class SyncError extends Error {
  constructor(
    readonly reason: SyncErrorReason,
    /** The server's `Retry-After`, or 0. */
    readonly retryAfterMs: number = 0,
  ) {
    super(`sync failed with reason=${reason}`);
    this.name = 'SyncError';
  }
}

export function hasSyncReason(error: unknown, reason: SyncErrorReason): error is SyncError {
  return error instanceof SyncError && error.reason === reason;
}
