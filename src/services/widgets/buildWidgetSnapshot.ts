import type { i18n as I18n } from 'i18next';
import type { Reader } from '../../db/createDatabase';
import { findLatestCheckIn } from '../../db/repositories/latestCheckInRepository';
import { listPlanEntries } from '../../db/repositories/planRepository';
import { formatDeepLink } from '../../models/deepLink';
import { MOODS } from '../../models/mood';
import type { Task } from '../../models/task';
import { addDays, getStartOfDay, type CalendarDate, type Instant } from '../../models/time';
import {
  MAX_WIDGET_ITEM_COUNT,
  type WidgetLabels,
  type WidgetPlanDay,
  type WidgetPlanItem,
  type WidgetSnapshot,
} from '../../models/widgetSnapshot';
import { formatDue, type TextContext } from '../reminders/formatDue';

export interface SnapshotInput extends TextContext {
  reader: Reader;
  today: CalendarDate;
  isContentHidden: boolean;
  plusAccessEndsAt: Instant | null;
}

function buildLabels(i18n: I18n): WidgetLabels {
  const moodNames = i18n.t('moods', { returnObjects: true });
  return {
    todayTitle: i18n.t('widgets:names.today'),
    focusTitle: i18n.t('widgets:names.focus'),
    moodTitle: i18n.t('widgets:names.mood'),
    noPlan: i18n.t('widgets:content.noPlan'),
    overdue: i18n.t('widgets:content.overdue'),
    moodPrompt: i18n.t('widgets:content.moodPrompt'),
    checkInSaved: i18n.t('widgets:content.checkInSaved'),
    moodNames: MOODS.map((mood) => moodNames[mood]),
    unlockWithPlus: i18n.t('widgets:content.unlockWithPlus'),
  };
}

function buildPlanItem(input: SnapshotInput, task: Task, date: CalendarDate): WidgetPlanItem {
  return {
    title: task.title,
    detail: formatDue(input, task, date) ?? '',
    overdueAt:
      task.dueDate === null ? task.dueAt : getStartOfDay(addDays(task.dueDate, 1), input.zone),
    url: formatDeepLink({ target: 'task', id: task.id }),
  };
}

/** Returns null for a date that has no planned task. */
async function buildPlanDay(
  input: SnapshotInput,
  date: CalendarDate,
): Promise<WidgetPlanDay | null> {
  const { i18n, isContentHidden } = input;
  const tasks = (await listPlanEntries(input.reader, date)).flatMap(({ task }) => task ?? []);
  if (tasks.length === 0) {
    return null;
  }
  const openTasks = tasks.filter((task) => task.status === 'open');
  const shownTasks = isContentHidden ? [] : openTasks.slice(0, MAX_WIDGET_ITEM_COUNT);
  return {
    progress: i18n.t('widgets:content.progress', {
      doneCount: tasks.length - openTasks.length,
      totalCount: tasks.length,
    }),
    items: shownTasks.map((task) => buildPlanItem(input, task, date)),
    message:
      openTasks.length === 0
        ? i18n.t('widgets:content.allDone')
        : i18n.t('widgets:content.hiddenItems', { count: openTasks.length }),
  };
}

export async function buildWidgetSnapshot(input: SnapshotInput): Promise<WidgetSnapshot> {
  const { isContentHidden, plusAccessEndsAt, today } = input;
  const days: WidgetSnapshot['days'] = {};
  for (const date of [today, addDays(today, 1)]) {
    const day = await buildPlanDay(input, date);
    if (day !== null) {
      days[date] = day;
    }
  }
  const checkIn = isContentHidden ? null : await findLatestCheckIn(input.reader);
  return {
    version: 1,
    isContentHidden,
    days,
    latestCheckIn: checkIn === null ? null : { mood: checkIn.mood, at: checkIn.at },
    plusAccessEndsAt,
    labels: buildLabels(input.i18n),
  };
}
