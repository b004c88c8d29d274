import { clamp } from 'lodash-es';
import { convertHtmlToText } from './journalHtml';
import type { Instant } from './time';

/**
 * Why a text was replaced. `syncConflict`: sync replaced an edit that this device had not sent.
 * `staleEditor`: an editor that was opened on older text saved over it. `largeDeletion`: one autosave
 * removed or overwrote much of it.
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

export const LARGE_DELETION_LENGTH = 200;
/** A shorter deletion is large when it is at least this long and takes most of the text. */
const MIN_DELETION_LENGTH = 20;

/** Returns the length of `previous` without the prefix and the suffix that it shares with `next`. */
function getRemovedLength(previous: string, next: string): number {
  const maxSharedLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxSharedLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return previous.length - prefixLength - suffixLength;
}

/** Compares text, so that pasting over a selection counts and a change of formatting does not. */
export function isLargeDeletion(previousBody: string, nextBody: string): boolean {
  // Most saves only insert, which this detects without parsing either body.
  if (getRemovedLength(previousBody, nextBody) < MIN_DELETION_LENGTH) {
    return false;
  }
  const previousText = convertHtmlToText(previousBody);
  const minLength = clamp(previousText.length / 2, MIN_DELETION_LENGTH, LARGE_DELETION_LENGTH);
  return getRemovedLength(previousText, convertHtmlToText(nextBody)) >= minLength;
}
