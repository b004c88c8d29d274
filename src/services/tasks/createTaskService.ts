import { listCategoryGroups } from '../../db/repositories/categoryRepository';
import { deleteRecords, findRecord, undeleteRecords } from '../../db/repositories/recordRepository';
import type { TaskCriteria } from '../../db/repositories/taskConditions';
import {
  countOpenTasksBySection,
  listOverdueTaskIds,
  listTaskPage,
} from '../../db/repositories/taskRepository';
import { taskTable } from '../../db/tables/taskTables';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { findCategoryById } from '../../models/category';
import type { Page } from '../../models/page';
import type { ChecklistItem, Task } from '../../models/task';
import type { TaskChanges } from '../../models/taskForm';
import {
  UNCATEGORISED,
  type OpenTaskSection,
  type TaskCursor,
  type TaskFilter,
} from '../../models/taskList';
import type { CalendarDate } from '../../models/time';
import type { ServiceContext } from '../ServiceContext';
import { captureTask, type TaskCapture } from './captureTask';
import { startZoneRebase } from './startZoneRebase';
import {
  completeTasks,
  createTask,
  reopenTasks,
  rescheduleTasks,
  restoreSchedules,
  setStepDone,
  skipOccurrence,
  undoSkip,
  updateTask,
  type Completion,
  type NewTask,
  type SchedulesById,
  type SkipResult,
} from './taskWrites';

/** Completing, reopening, deleting and rescheduling ignore an id that they do not apply to. */
export interface TaskService {
  start(): Unsubscribe;
  /** Returns null for an absent or deleted task. */
  getTask(id: string): Promise<Task | null>;
  listTasks(filter: TaskFilter, cursor: TaskCursor | null): Promise<Page<Task, TaskCursor>>;
  listOverdueTaskIds(filter: TaskFilter): Promise<string[]>;
  countOpenTasks(filter: TaskFilter): Promise<Partial<Record<OpenTaskSection, number>>>;
  /** Throws a ZodError or a PastReminderError for invalid `fields`. */
  createTask(fields: NewTask): Promise<Task>;
  /** Creates a task with its category and its plan item, atomically. */
  captureTask(capture: TaskCapture): Promise<Task>;
  /** Applies `changes` to the current row. Throws as `createTask` does, or a TaskNotFoundError. */
  updateTask(id: string, changes: TaskChanges): Promise<Task>;
  /** Changes one checklist item. Ignores a task or an item that is not stored. */
  setStepDone(taskId: string, step: Pick<ChecklistItem, 'id' | 'isDone'>): Promise<void>;
  /** Returns the next occurrence, when it created one. */
  completeTask(id: string, completion?: Completion): Promise<Task | null>;
  /** Returns the ids of the tasks that were open. */
  completeTasks(ids: readonly string[]): Promise<string[]>;
  reopenTask(id: string): Promise<void>;
  reopenTasks(ids: readonly string[]): Promise<void>;
  deleteTask(id: string): Promise<void>;
  deleteTasks(ids: readonly string[]): Promise<void>;
  undeleteTask(id: string): Promise<void>;
  undeleteTasks(ids: readonly string[]): Promise<void>;
  skipOccurrence(id: string): Promise<SkipResult>;
  undoSkip(skipped: Task): Promise<void>;
  /** Returns the previous schedules, for `restoreSchedules`. */
  rescheduleTasks(ids: readonly string[], date: CalendarDate | null): Promise<SchedulesById>;
  restoreSchedules(schedules: SchedulesById): Promise<void>;
}

export function createTaskService(context: ServiceContext): TaskService {
  const { database } = context;
  const { clock } = context.device;

  async function resolveFilter({ categoryId, ...filter }: TaskFilter): Promise<TaskCriteria> {
    const criteria = { ...filter, now: clock.getTime(), zone: clock };
    if (categoryId === undefined) {
      return criteria;
    }
    if (categoryId === UNCATEGORISED) {
      return { ...criteria, categoryIds: null };
    }
    const groups = await listCategoryGroups(database);
    return { ...criteria, categoryIds: findCategoryById(groups, categoryId)?.memberIds ?? [] };
  }

  const service: TaskService = {
    start: () => startZoneRebase(context),
    getTask: (id) => findRecord(database, taskTable, id),
    listTasks: async (filter, cursor) =>
      listTaskPage(database, await resolveFilter(filter), cursor),
    listOverdueTaskIds: async (filter) => listOverdueTaskIds(database, await resolveFilter(filter)),
    countOpenTasks: async (filter) =>
      countOpenTasksBySection(database, await resolveFilter(filter)),
    createTask: (fields) =>
      database.runTransaction((transaction) => createTask(transaction, fields, clock)),
    captureTask: (capture) =>
      database.runTransaction((transaction) => captureTask(transaction, capture, clock)),
    updateTask: (id, changes) =>
      database.runTransaction((transaction) => updateTask(transaction, id, changes, clock)),
    setStepDone: (taskId, step) =>
      database.runTransaction((transaction) => setStepDone(transaction, taskId, step)),
    async completeTask(id, completion) {
      const { nextOccurrences } = await database.runTransaction((transaction) =>
        completeTasks(transaction, [id], clock, completion),
      );
      return nextOccurrences[0] ?? null;
    },
    async completeTasks(ids) {
      const { completed } = await database.runTransaction((transaction) =>
        completeTasks(transaction, ids, clock),
      );
      return completed.map((task) => task.id);
    },
    reopenTask: (id) => service.reopenTasks([id]),
    reopenTasks: (ids) => database.runTransaction((transaction) => reopenTasks(transaction, ids)),
    deleteTask: (id) => service.deleteTasks([id]),
    deleteTasks: (ids) =>
      database.runTransaction((transaction) => deleteRecords(transaction, taskTable, ids)),
    undeleteTask: (id) => service.undeleteTasks([id]),
    undeleteTasks: (ids) =>
      database.runTransaction((transaction) => undeleteRecords(transaction, taskTable, ids)),
    skipOccurrence: (id) =>
      database.runTransaction((transaction) => skipOccurrence(transaction, id, clock)),
    undoSkip: (skipped) => database.runTransaction((transaction) => undoSkip(transaction, skipped)),
    rescheduleTasks: (ids, date) =>
      database.runTransaction((transaction) => rescheduleTasks(transaction, ids, date, clock)),
    restoreSchedules: (schedules) =>
      database.runTransaction((transaction) => restoreSchedules(transaction, schedules)),
  };
  return service;
}
