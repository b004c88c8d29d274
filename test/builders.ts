import type { Category } from '../src/models/category';
import { EMPTY_CHECK_IN, type CheckIn } from '../src/models/checkIn';
import { EMPTY_JOURNAL_ENTRY, type JournalEntry } from '../src/models/journalEntry';
import { createId, type SyncedRecord } from '../src/models/record';
import { EMPTY_TASK, type Task } from '../src/models/task';
import { toCalendarDate } from '../src/models/time';

/** Monday 11 January 2027, 09:00 UTC: the time at which every test device starts. */
export const START_TIME = Date.UTC(2027, 0, 11, 9);
export const START_DATE = toCalendarDate(START_TIME, 0);

function buildRecord(): SyncedRecord {
  return { id: createId(), updatedAt: START_TIME, deletedAt: null };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return { ...buildRecord(), ...EMPTY_TASK, title: 'Call bank', createdAt: START_TIME, ...fields };
}

export function buildDoneTask(fields: Partial<Task> = {}): Task {
  const completedAt = fields.completedAt ?? START_TIME;
  const completedDate = toCalendarDate(completedAt, 0);
  return buildTask({
    status: 'done',
    completedAt,
    completedUtcOffset: 0,
    completedDate,
    ...fields,
  });
}

export function buildCategory(fields: Partial<Category> = {}): Category {
  return { ...buildRecord(), name: 'Work', color: '#4C7FC0', sortOrder: 0, ...fields };
}

export function buildCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  const at = fields.at ?? START_TIME;
  const localDate = toCalendarDate(at, fields.utcOffset ?? 0);
  return { ...buildRecord(), ...EMPTY_CHECK_IN, at, localDate, ...fields };
}

export function buildJournalEntry(fields: Partial<JournalEntry> = {}): JournalEntry {
  const writtenAt = fields.writtenAt ?? START_TIME;
  return {
    ...buildRecord(),
    ...EMPTY_JOURNAL_ENTRY,
    title: 'A slow Sunday',
    body: '<p>We walked to the river.</p>',
    writtenAt,
    localDate: toCalendarDate(writtenAt, fields.utcOffset ?? 0),
    createdAt: START_TIME,
    ...fields,
  };
}
