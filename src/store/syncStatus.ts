import type { SyncType } from '../models/record';

export type SyncFailure = 'connection' | 'server' | 'storage';
export type PauseReason = 'signedOut' | 'offline' | SyncFailure;

/** A transfer that takes more than one request. */
export type SyncProgress =
  | { direction: 'download'; type: SyncType; doneCount: number }
  | { direction: 'upload'; type: SyncType; doneCount: number; totalCount: number };

export interface SyncActivity {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the latest run failed. Null once a run succeeds. */
  failure: SyncFailure | null;
}

export interface SyncAccount {
  email: string;
  serverUrl: string;
  keyId: string;
  isSignedIn: boolean;
}

export interface SyncStatus extends Omit<SyncActivity, 'failure'> {
  /** The account that this device last synced with, unless it deleted that account. */
  account: SyncAccount | null;
  /** Null while sync works, and while every toggle is off. */
  pauseReason: PauseReason | null;
}

export const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, progress: null, failure: null };
