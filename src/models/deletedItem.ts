import { clamp } from 'lodash-es';
import type { Mood } from './mood';
import { DAY_MS, type Instant } from './time';

export const RETENTION_DAY_COUNT = 30;
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS;

export type DeletedKind = 'task' | 'category' | 'checkIn' | 'journalEntry';

export interface DeletedItemKey {
  kind: DeletedKind;
  id: string;
}

export interface DeletedItem extends DeletedItemKey {
  /** When this device learned of the deletion. */
  trashedAt: Instant;
  title: string;
  excerpt: string;
  mood: Mood | null;
}

/** Counts a started day as a whole one. */
export function countRemainingDays(
  { trashedAt }: Pick<DeletedItem, 'trashedAt'>,
  now: Instant,
): number {
  return clamp(Math.ceil((trashedAt + RETENTION_MS - now) / DAY_MS), 1, RETENTION_DAY_COUNT);
}

export type TrashCursor = Pick<DeletedItem, 'trashedAt' | 'id'>;
