import { times, truncate } from 'lodash-es';
import { z } from 'zod';
import type { CheckIn } from './checkIn';
import { sanitizeJournalHtml } from './journalHtml';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  syncedRecordSchema,
  utcOffsetSchema,
  type Content,
} from './record';
import type { Task } from './task';
import { addMonths, type CalendarDate } from './time';

export const MAX_ENTRY_TITLE_LENGTH = 120;

/** Counts the stored HTML, including its tags. */
export const MAX_ENTRY_BODY_LENGTH = 200_000;

const MAX_EXCERPT_LENGTH = 240;
const MAX_ANNIVERSARY_YEAR_COUNT = 100;

export const journalEntrySchema = syncedRecordSchema.extend({
  title: z.string().max(MAX_ENTRY_TITLE_LENGTH),
  body: z.string().overwrite(sanitizeJournalHtml).max(MAX_ENTRY_BODY_LENGTH),
  linkedTaskIds: z.array(idSchema),
  linkedCheckInIds: z.array(idSchema),
  writtenAt: instantSchema,
  utcOffset: utcOffsetSchema,
  localDate: calendarDateSchema,
  createdAt: instantSchema,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

export const EMPTY_JOURNAL_ENTRY: Content<JournalEntry> = {
  title: '',
  body: '',
  linkedTaskIds: [],
  linkedCheckInIds: [],
  writtenAt: 0,
  utcOffset: 0,
  localDate: '',
  createdAt: 0,
};

/** The fields that the user edits. */
export type EntryFields = Omit<Content<JournalEntry>, 'localDate' | 'createdAt'>;

export type EntryLinkIds = Pick<JournalEntry, 'linkedTaskIds' | 'linkedCheckInIds'>;

/** `target` is null when the record is deleted or is not on this device. */
export type EntryLink =
  | { kind: 'task'; id: string; target: Task | null }
  | { kind: 'checkIn'; id: string; target: CheckIn | null };

export type EntryCursor = Pick<JournalEntry, 'localDate' | 'writtenAt' | 'id'>;

export interface EntryFilter {
  dates?: readonly CalendarDate[];
  /** The id of a task or a check-in that the entries link to. */
  targetId?: string;
}

/** What a list shows of an entry. */
export interface EntrySummary extends Pick<
  JournalEntry,
  'id' | 'title' | 'writtenAt' | 'localDate'
> {
  excerpt: string;
  links: EntryLink[];
  /** Sync replaced an unsent edit, and the user has not acknowledged that. */
  hasConflict: boolean;
}

export function isEntryBlank({
  title,
  body,
  linkedTaskIds,
  linkedCheckInIds,
}: EntryFields): boolean {
  return title === '' && body === '' && linkedTaskIds.length + linkedCheckInIds.length === 0;
}

/** Returns the beginning of `text` on one line. */
export function toExcerpt(text: string): string {
  const singleLine = text.slice(0, 4 * MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return truncate(singleLine, { length: MAX_EXCERPT_LENGTH, omission: '…' });
}

/** Lists the same day in earlier years. In a common year, 28 February also stands for the 29th. */
export function listAnniversaryDates(today: CalendarDate): CalendarDate[] {
  const year = Number(today.slice(0, 4));
  const isLastOfFebruary = addMonths(`${year}-01-31`, 1) === today;
  const monthDays = isLastOfFebruary ? [today.slice(5), '02-29'] : [today.slice(5)];
  return times(MAX_ANNIVERSARY_YEAR_COUNT, (index) =>
    monthDays.map((monthDay) => `${year - index - 1}-${monthDay}`),
  ).flat();
}
