import type { Instant } from '../../models/time';

export class TaskNotFoundError extends Error {
  constructor(taskId: string) {
    super(`taskId ${taskId} names no task, or a deleted one`);
    this.name = 'TaskNotFoundError';
  }
}

export class PastReminderError extends Error {
  constructor(remindAt: Instant | null, now: Instant) {
    super(`remindAt is ${remindAt}; it must be later than now (${now})`);
    this.name = 'PastReminderError';
  }
}
