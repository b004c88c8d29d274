import type { Instant } from './time';

/**
 * Why a text was replaced. `syncConflict`: sync replaced an edit that this device had not sent.
 * `staleEditor`: an editor that was opened on older text saved over it. `largeDeletion`: one autosave
 * removed much of it.
 */
export const VERSION_CAUSES = [
  'sync',
  'syncConflict',
  'restore',
  'staleEditor',
  'largeDeletion',
] as const;
export type VersionCause = (typeof VERSION_CAUSES)[number];

/** The replacements that the user cannot foresee. */
export const NOTICE_CAUSES: VersionCause[] = ['syncConflict', 'staleEditor'];

/** An earlier text of an entry. It stays on this device. */
export interface JournalVersion {
  id: number;
  entryId: string;
  editedAt: Instant;
  cause: VersionCause;
  title: string;
  body: string;
}

export interface VersionSummary extends Omit<JournalVersion, 'entryId' | 'body'> {
  excerpt: string;
}
