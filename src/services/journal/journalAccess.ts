import type { LockService } from '../locks/createLockService';

export function assertJournalUnlocked(locks: LockService): void {
  if (locks.store.getState().isJournalLocked) {
    throw new Error('isJournalLocked must be false for this operation');
  }
}

/** Resolves with null when the journal is locked before or after `read`. */
export async function readUnlessLocked<Result>(
  locks: LockService,
  read: () => Promise<Result>,
): Promise<Result | null> {
  if (locks.store.getState().isJournalLocked) {
    return null;
  }
  const result = await read();
  return locks.store.getState().isJournalLocked ? null : result;
}
