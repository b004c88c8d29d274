import { EMPTY_CHECK_IN, type CheckIn } from '../../src/models/checkIn';
import { EMPTY_JOURNAL_ENTRY, type JournalEntry } from '../../src/models/journalEntry';
import { getPlanId, getPlanItemId } from '../../src/models/plan';
import { deriveId, type Draft } from '../../src/models/record';
import { EMPTY_TASK, type Task } from '../../src/models/task';
import {
  addDays,
  toInstant,
  toLocalMoment,
  toLocalWallTime,
  type LocalMoment,
} from '../../src/models/time';
import type { CategoryName } from './content/taskTemplates';
import type { SampleContext, SampleData } from './SampleData';

/** Today's sample activity ends at this minute of the day. */
const MORNING_END_MINUTE = 10 * 60;

/** Derived ids make a second load replace the first instead of doubling it. */
export function getSampleId(kind: 'category' | 'task' | 'checkIn' | 'entry', key: string): string {
  return deriveId(`sample/${kind}/${key}`);
}

export function getMoment(
  { today, zone }: SampleContext,
  dayOffset: number,
  minuteOfDay: number,
): LocalMoment {
  return toLocalMoment(toInstant({ date: addDays(today, dayOffset), minuteOfDay }, zone), zone);
}

/** Early in the day, compresses the morning so that the moment is not in the future. */
export function getMorningMoment(context: SampleContext, minuteOfDay: number): LocalMoment {
  const currentMinute = toLocalWallTime(context.now, context.zone).minuteOfDay;
  const scale = Math.min(1, currentMinute / MORNING_END_MINUTE);
  return getMoment(context, 0, Math.floor(minuteOfDay * scale));
}

export type TaskFields = Partial<Draft<Task>> &
  Pick<Task, 'title' | 'createdAt'> & { category?: CategoryName };

export function buildTask(key: string, { category, ...fields }: TaskFields): Draft<Task> {
  const id = getSampleId('task', key);
  return {
    ...EMPTY_TASK,
    id,
    categoryId: category ? getSampleId('category', category) : null,
    seriesId: fields.recurrence ? id : null,
    ...fields,
  };
}

export function buildCompletion({ at, utcOffset, localDate }: LocalMoment): Partial<Task> {
  return {
    status: 'done',
    completedAt: at,
    completedUtcOffset: utcOffset,
    completedDate: localDate,
  };
}

export function buildCheckIn(
  key: string,
  moment: LocalMoment,
  fields: Partial<Draft<CheckIn>>,
): Draft<CheckIn> {
  return { ...EMPTY_CHECK_IN, id: getSampleId('checkIn', key), ...moment, ...fields };
}

export function buildEntry(
  key: string,
  { at, utcOffset, localDate }: LocalMoment,
  fields: Partial<Draft<JournalEntry>>,
): Draft<JournalEntry> {
  const id = getSampleId('entry', key);
  return {
    ...EMPTY_JOURNAL_ENTRY,
    id,
    writtenAt: at,
    createdAt: at,
    utcOffset,
    localDate,
    ...fields,
  };
}

export function buildPlan(
  { at, localDate: date }: LocalMoment,
  tasks: Draft<Task>[],
): Pick<SampleData, 'plans' | 'planItems'> {
  const planId = getPlanId(date);
  return {
    plans: [{ id: planId, date, source: 'manual', createdAt: at }],
    planItems: tasks.map(({ id: taskId }, position) => ({
      id: getPlanItemId(date, taskId),
      planId,
      taskId,
      position,
      reason: null,
    })),
  };
}
