import { compact } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { useClockValue, useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import type { CategoryGroup } from '../../models/category';
import { getDueDate, isOverdue, type Task } from '../../models/task';
import {
  countDaysBetween,
  getWeekday,
  toLocalWallTime,
  type CalendarDate,
} from '../../models/time';

export interface TaskSummaryOptions {
  task: Task;
  category?: Pick<CategoryGroup, 'name' | 'color'>;
  /** A line below the details that says why an open task is in a plan. */
  reason?: string | null;
  /** `sectioned` leaves out "Overdue" and "Today", which the section's heading says. */
  dueStyle?: 'standalone' | 'sectioned';
}

export interface TaskSummary extends TaskSummaryOptions {
  dateLabel: string | null;
  isOverdue: boolean;
  doneStepCount: number;
  accessibilityLabel: string;
}

export function useTaskSummary(options: TaskSummaryOptions): TaskSummary {
  const { task, category, dueStyle = 'standalone' } = options;
  const reason = task.status === 'open' ? options.reason : null;
  const { t } = useTranslation(['tasks', 'common']);
  const { clock } = useDevice();
  const formatter = useFormatter();
  const today = useToday();
  const isTaskOverdue = useClockValue((now) => isOverdue(task, now, clock));
  const dueMinuteOfDay = useClockValue(
    () => task.dueAt !== null && toLocalWallTime(task.dueAt, clock).minuteOfDay,
  );

  function formatDay(date: CalendarDate, style: typeof dueStyle): string {
    const elapsedDayCount = countDaysBetween(date, today);
    if (elapsedDayCount < 2 || elapsedDayCount > 6) {
      return formatter.formatRelativeDay(date, today);
    }
    const weekday = formatter.formatWeekday(getWeekday(date), 'short');
    return style === 'standalone'
      ? weekday
      : t('row.weekdayAndDate', { weekday, date: formatter.formatShortDate(date, today) });
  }

  function formatDate(style: typeof dueStyle): string | null {
    const date = task.status === 'done' ? task.completedDate : getDueDate(task, clock);
    if (date === null) {
      return null;
    }
    const day = formatDay(date, style);
    if (task.status === 'done') {
      return style === 'sectioned' ? day : null;
    }
    let due = day;
    if (dueMinuteOfDay !== false) {
      const time = formatter.formatTime(dueMinuteOfDay);
      due = date === today ? time : t('common:dates.dayAndTime', { day, time });
    } else if (date === today && style === 'sectioned' && category !== undefined) {
      return null;
    }
    return isTaskOverdue && style === 'standalone' ? t('row.overdue', { due }) : due;
  }

  const doneStepCount = task.checklist.filter((item) => item.isDone).length;
  const accessibilityLabel = compact([
    task.title,
    task.status === 'done' && t('row.completed'),
    category?.name,
    formatDate('standalone'),
    task.priority !== 'none' && t(`priorityLabels.${task.priority}`),
    t(`common:effortLabels.${task.effort}`),
    task.recurrence !== null && t('row.repeats'),
    task.status === 'open' && task.remindAt !== null && t('row.hasReminder'),
    task.checklist.length > 0 &&
      t('row.checklistLabel', { doneCount: doneStepCount, count: task.checklist.length }),
    task.notes !== '' && t('row.hasNotes'),
    reason,
  ]).join(', ');

  return {
    ...options,
    reason,
    dateLabel: formatDate(dueStyle),
    isOverdue: isTaskOverdue,
    doneStepCount,
    accessibilityLabel,
  };
}
