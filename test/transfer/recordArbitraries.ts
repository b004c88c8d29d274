import fc from 'fast-check';
import type { RecordSet } from '../../src/models/backup/RecordSet';
import { escapeHtmlText, sanitizeJournalHtml } from '../../src/models/journalHtml';
import { MOODS } from '../../src/models/mood';
import { EFFORTS, PRIORITIES } from '../../src/models/task';
import { toCalendarDate } from '../../src/models/time';

const id = fc.uuid({ version: 4 });
const instant = fc.integer({ min: Date.UTC(1940, 0), max: Date.UTC(2100, 0) });
const date = instant.map((value) => toCalendarDate(value, 0));
const utcOffset = fc.integer({ min: -720, max: 840 });
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom('"', '\\', '\n', '<', '&', ' ', '\u2028'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 6,
});
const name = text.map((value) => `a${value}z`);

function buildRecords<Fields>(fields: {
  [Key in keyof Fields]: fc.Arbitrary<Fields[Key]>;
}): fc.Arbitrary<unknown[]> {
  const record = fc.record(
    { id, updatedAt: instant, deletedAt: fc.constant(null), ...fields },
    { noNullPrototype: true },
  );
  return fc.uniqueArray(record, {
    selector: (value) => (value as { id: string }).id,
    maxLength: 6,
  });
}

const recurrence = fc.record(
  {
    frequency: fc.constantFrom('daily', 'weekly', 'afterCompletion'),
    interval: fc.integer({ min: 1, max: 999 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    anchorDate: date,
  },
  { noNullPrototype: true },
);

const taskFields = {
  title: name,
  notes: text,
  categoryId: fc.option(id),
  priority: fc.constantFrom(...PRIORITIES),
  effort: fc.constantFrom(...EFFORTS),
  dueDate: fc.constant(null),
  dueAt: fc.option(instant),
  remindAt: fc.option(instant),
  dueUtcOffset: fc.option(utcOffset),
  remindUtcOffset: fc.option(utcOffset),
  status: fc.constant('done'),
  completedAt: instant,
  completedUtcOffset: utcOffset,
  completedDate: date,
  recurrence: fc.option(recurrence),
  seriesId: fc.option(id),
  checklist: fc.array(fc.record({ id, title: name, isDone: fc.boolean() }), { maxLength: 3 }),
  createdAt: instant,
};

// An open repeating task with a time is rebased to the device's zone, so the open ones have a date.
const openTaskFields = {
  ...taskFields,
  status: fc.constant('open'),
  dueDate: fc.option(date),
  ...Object.fromEntries(
    [
      'dueAt',
      'remindAt',
      'dueUtcOffset',
      'remindUtcOffset',
      'completedAt',
      'completedUtcOffset',
      'completedDate',
    ].map((field) => [field, fc.constant(null)]),
  ),
};

export const recordSetArbitrary = fc.record({
  categories: buildRecords({ name, color: fc.constant('#4C7FC0'), sortOrder: fc.integer() }),
  tasks: fc.oneof(buildRecords(taskFields), buildRecords(openTaskFields)),
  plans: buildRecords({ date, source: fc.constantFrom('manual', 'ai'), createdAt: instant }),
  planItems: buildRecords({
    planId: id,
    taskId: id,
    position: fc.integer(),
    reason: fc.option(text),
  }),
  checkIns: buildRecords({
    mood: fc.constantFrom(...MOODS),
    feelings: fc.array(name, { maxLength: 3 }),
    influences: fc.array(name, { maxLength: 3 }),
    note: text,
    origin: fc.constantFrom('manual', 'widget'),
    at: instant,
    utcOffset,
    localDate: date,
  }),
  journalEntries: buildRecords({
    title: text,
    body: text.map((value) => sanitizeJournalHtml(`<p><b>${escapeHtmlText(value)}</b></p>`)),
    linkedTaskIds: fc.array(id, { maxLength: 2 }),
    linkedCheckInIds: fc.array(id, { maxLength: 2 }),
    writtenAt: instant,
    utcOffset,
    localDate: date,
    createdAt: instant,
  }),
}) as fc.Arbitrary<RecordSet>;
