import { z } from 'zod';
import { sanitizeJournalHtml } from './journalHtml';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  syncedRecordSchema,
  utcOffsetSchema,
  type Content,
} from './record';

export const MAX_ENTRY_TITLE_LENGTH = 120;

/** Counts the stored HTML, including its tags. */
export const MAX_ENTRY_BODY_LENGTH = 200_000;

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
