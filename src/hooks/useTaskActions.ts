import { differenceBy, truncate } from 'lodash-es';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/useToast';
import { getDueDate, type Task } from '../models/task';
import { toLocalDate, type CalendarDate } from '../models/time';
import { useAppNavigation } from './useAppNavigation';
import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** Each write reports its result in a toast, with Undo, and resolves to whether it succeeded. */
export interface TaskActions {
  openTask: (task: Pick<Task, 'id'>) => void;
  /** Completes an open task, and reopens a done one. */
  toggleTask: (task: Pick<Task, 'id' | 'title' | 'status'>) => Promise<boolean>;
  completeTasks: (ids: readonly string[]) => Promise<boolean>;
  deleteTask: (task: Pick<Task, 'id'>) => Promise<boolean>;
  deleteTasks: (ids: readonly string[]) => Promise<boolean>;
  skipOccurrence: (task: Pick<Task, 'id'>) => Promise<boolean>;
  rescheduleTasks: (ids: readonly string[], date: CalendarDate | null) => Promise<boolean>;
  planTasksToday: (ids: readonly string[]) => Promise<boolean>;
}

interface WriteResult {
  message: string;
  undo?: () => Promise<unknown>;
}

const MAX_QUOTED_TITLE_LENGTH = 48;

export function shortenTitle(title: string): string {
  return truncate(title, { length: MAX_QUOTED_TITLE_LENGTH, omission: '…' });
}

/** The returned object and its functions are stable. */
export function useTaskActions(): TaskActions {
  const { tasks, plans, device } = useServices();
  const { t } = useTranslation(['tasks', 'common']);
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const formatter = useFormatter();

  return useMemo(() => {
    const { clock } = device;
    const getToday = (): CalendarDate => toLocalDate(clock.getTime(), clock);
    const formatDay = (date: CalendarDate): string => formatter.formatRelativeDay(date, getToday());

    function showFailure(retry: () => void): void {
      showToast({
        message: t('common:saveFailed'),
        tone: 'danger',
        actions: [{ label: t('common:retry'), onPress: retry }],
      });
    }

    function runUndo(undo: () => Promise<unknown>): void {
      undo().catch(() => showFailure(() => runUndo(undo)));
    }

    // Writes are not serialised as in `useAction`: the user may tick several rows in quick succession.
    async function runWrite(write: () => Promise<WriteResult>): Promise<boolean> {
      try {
        const { message, undo } = await write();
        showToast({
          message,
          actions: undo && [{ label: t('common:undo'), onPress: () => runUndo(undo) }],
        });
        return true;
      } catch {
        showFailure(() => void runWrite(write));
        return false;
      }
    }

    async function describeTasks([id, ...otherIds]: readonly string[]): Promise<{
      count: number;
      title: string;
    }> {
      const task = id === undefined ? null : await tasks.getTask(id);
      return {
        count: id === undefined ? 0 : otherIds.length + 1,
        title: shortenTitle(task?.title ?? ''),
      };
    }

    function formatAdvance(
      action: 'completed' | 'skipped',
      fullTitle: string,
      next: Task | null,
    ): string {
      const title = shortenTitle(fullTitle);
      const nextDate = next && getDueDate(next, clock);
      return nextDate === null
        ? t(`toasts.${action}`, { title, count: 1 })
        : t(`toasts.${action}WithNext`, { title, next: formatDay(nextDate) });
    }

    const deleteTasks: TaskActions['deleteTasks'] = (ids) =>
      runWrite(async () => {
        const message = t('toasts.deleted', await describeTasks(ids));
        await tasks.deleteTasks(ids);
        return { message, undo: () => tasks.undeleteTasks(ids) };
      });

    return {
      openTask: ({ id }) => navigation.navigate('TaskEditor', { taskId: id }),
      toggleTask: ({ id, title, status }) =>
        runWrite(async () => {
          if (status === 'open') {
            const next = await tasks.completeTask(id);
            return {
              message: formatAdvance('completed', title, next),
              undo: () => tasks.reopenTask(id),
            };
          }
          const previous = await tasks.getTask(id);
          await tasks.reopenTask(id);
          return {
            message: t('toasts.reopened', { title: shortenTitle(title) }),
            undo: () => tasks.completeTask(id, previous ?? undefined),
          };
        }),
      completeTasks: (ids) =>
        runWrite(async () => {
          const completedIds = await tasks.completeTasks(ids);
          return {
            message: t('toasts.completed', await describeTasks(completedIds)),
            undo: completedIds.length > 0 ? () => tasks.reopenTasks(completedIds) : undefined,
          };
        }),
      deleteTask: ({ id }) => deleteTasks([id]),
      deleteTasks,
      skipOccurrence: ({ id }) =>
        runWrite(async () => {
          const { skipped, next } = await tasks.skipOccurrence(id);
          return {
            message: formatAdvance('skipped', skipped.title, next),
            undo: () => tasks.undoSkip(skipped),
          };
        }),
      rescheduleTasks: (ids, date) =>
        runWrite(async () => {
          const schedules = await tasks.rescheduleTasks(ids, date);
          const values = await describeTasks(Object.keys(schedules));
          if (values.count === 0) {
            return { message: t('toasts.nothingToReschedule') };
          }
          return {
            message:
              date === null
                ? t('toasts.unscheduled', values)
                : t('toasts.rescheduled', { ...values, date: formatDay(date) }),
            undo: () => tasks.restoreSchedules(schedules),
          };
        }),
      planTasksToday: (ids) =>
        runWrite(async () => {
          const today = getToday();
          const previousEntries = await plans.listEntries(today);
          await plans.addTasks(today, ids);
          const addedIds = differenceBy(
            await plans.listEntries(today),
            previousEntries,
            'taskId',
          ).map((entry) => entry.taskId);
          const undo = (): Promise<unknown> =>
            Promise.all(addedIds.map((id) => plans.removeTask(today, id)));
          return {
            message: t('toasts.planned', await describeTasks(addedIds)),
            undo: addedIds.length > 0 ? undo : undefined,
          };
        }),
    };
  }, [device, formatter, navigation, plans, showToast, t, tasks]);
}
