import { deriveId, type Draft, type SyncedRecord } from './record';
import type { Recurrence } from './recurrence';
import type { Task } from './task';
import { getNextSchedule } from './taskSchedule';
import { DAY_MS, type Instant, type TimeZone } from './time';

/** A generated write is dated 50 years back, so that it loses to any user's edit in sync. */
export const GENERATED_WRITE_OFFSET = 50 * 365 * DAY_MS;

export const OPEN_STATE = {
  status: 'open',
  completedAt: null,
  completedUtcOffset: null,
  completedDate: null,
} as const;

/** Every device derives the same id, so two offline completions create one occurrence. */
export function getNextOccurrenceId(taskId: string): string {
  return deriveId(taskId);
}

/** Whether the last write to `occurrence` was generated, judged against a recent `editTime`. */
export function isGeneratedWrite(occurrence: SyncedRecord, editTime: Instant): boolean {
  return occurrence.updatedAt < editTime - GENERATED_WRITE_OFFSET / 2;
}

export function getGeneratedWriteTime(
  previousOccurrence: SyncedRecord,
  stored: SyncedRecord | undefined,
): Instant {
  return Math.max(
    (stored?.updatedAt ?? -Infinity) + 1,
    previousOccurrence.updatedAt - GENERATED_WRITE_OFFSET,
  );
}

export function buildNextOccurrence(
  task: Task,
  rule: Recurrence,
  now: Instant,
  zone: TimeZone,
): Draft<Task> {
  return {
    ...task,
    ...OPEN_STATE,
    ...getNextSchedule(task, rule, now, zone),
    id: getNextOccurrenceId(task.id),
    seriesId: task.seriesId ?? task.id,
    checklist: task.checklist.map((item) => ({ ...item, isDone: false })),
    createdAt: now,
  };
}
