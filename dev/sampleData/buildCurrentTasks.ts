import type { Recurrence } from '../../src/models/recurrence';
import type { Draft } from '../../src/models/record';
import type { ChecklistItem, Task } from '../../src/models/task';
import {
  addDays,
  addMonths,
  countDaysBetween,
  DAY_MS,
  getStartOfMonth,
  getWeekday,
  toLocalWallTime,
  type LocalMoment,
} from '../../src/models/time';
import {
  buildCompletion,
  buildPlan,
  buildTask,
  getMoment,
  getMorningMoment,
  getSampleId,
  type TaskFields,
} from './sampleBuilders';
import type { SampleContext, SampleData } from './SampleData';

type TaskOutline = Omit<TaskFields, 'createdAt'>;

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

function buildChecklist(doneTitles: string[], openTitles: string[]): ChecklistItem[] {
  return [...doneTitles, ...openTitles].map((title) => ({
    id: getSampleId('task', `step/${title}`),
    title,
    isDone: doneTitles.includes(title),
  }));
}

function buildReminder({ at, utcOffset }: LocalMoment): Partial<Task> {
  return { remindAt: at, remindUtcOffset: utcOffset };
}

function buildRepeat(
  rule: Pick<Recurrence, 'frequency' | 'anchorDate'> & Partial<Recurrence>,
): Partial<Task> {
  return { dueDate: rule.anchorDate, recurrence: { interval: 1, weekdays: [], ...rule } };
}

function outlinePlannedTasks(context: SampleContext): TaskOutline[] {
  const { now, today, zone } = context;
  // Due at 15:00, or later when that has passed, so that only one task is overdue.
  const currentHour = Math.floor(toLocalWallTime(now, zone).minuteOfDay / 60);
  const reviewMinute = Math.min(Math.max(15, currentHour + 2) * 60, LAST_MINUTE_OF_DAY);
  const reviewDue = getMoment(context, 0, reviewMinute);
  return [
    {
      title: 'Call the bank',
      category: 'Money',
      priority: 'high',
      dueDate: addDays(today, -3),
      notes: 'Ask about the fee on last month’s statement.',
    },
    {
      title: 'Draft the quarterly review',
      category: 'Work',
      priority: 'medium',
      effort: 'large',
      dueAt: reviewDue.at,
      dueUtcOffset: reviewDue.utcOffset,
      ...buildReminder(getMoment(context, 0, reviewMinute - 30)),
      notes: 'Two pages at most. Lead with what changed.',
    },
    {
      title: 'Water the plants',
      category: 'Home',
      ...buildRepeat({ frequency: 'daily', interval: 3, anchorDate: today }),
    },
    {
      title: 'Morning run',
      category: 'Health',
      effort: 'medium',
      ...buildRepeat({ frequency: 'weekly', weekdays: [getWeekday(today)], anchorDate: today }),
      ...buildCompletion(getMorningMoment(context, 7 * 60 + 20)),
    },
    {
      title: 'Send the invoice',
      category: 'Work',
      effort: 'medium',
      ...buildCompletion(getMorningMoment(context, 9 * 60 + 32)),
    },
  ];
}

function outlineOtherTasks(context: SampleContext): TaskOutline[] {
  const { today } = context;
  const rentDate = addMonths(getStartOfMonth(today), 1);
  return [
    { title: 'Book the dentist', category: 'Health', dueDate: addDays(today, 1) },
    {
      title: 'Plan the team offsite',
      category: 'Work',
      priority: 'high',
      effort: 'large',
      dueDate: addDays(today, 3),
      checklist: buildChecklist(
        ['Agree on a date', 'Set the budget'],
        ['Book the venue', 'Draft the agenda', 'Send the invitations'],
      ),
    },
    { title: 'Fix the bike light', category: 'Home', effort: 'medium', dueDate: addDays(today, 5) },
    {
      title: 'Pay rent',
      category: 'Money',
      ...buildRepeat({ frequency: 'monthly', anchorDate: rentDate }),
      ...buildReminder(getMoment(context, countDaysBetween(today, rentDate), 9 * 60)),
    },
    {
      title: 'Renew my passport',
      priority: 'medium',
      effort: 'medium',
      checklist: buildChecklist(['Get photos taken'], ['Fill in the form', 'Post the old one']),
    },
    { title: 'Print the holiday photos', category: 'Home', priority: 'low' },
    {
      title: 'Clear out the hallway',
      category: 'Home',
      effort: 'large',
      ...buildCompletion(getMoment(context, -1, 14 * 60 + 30)),
    },
    {
      title: 'Make soup for the week',
      category: 'Home',
      effort: 'medium',
      ...buildCompletion(getMoment(context, -1, 11 * 60 + 15)),
    },
  ];
}

/** The hand-written tasks of yesterday, today and the days ahead. Each is keyed by its title. */
export function buildCurrentTasks(context: SampleContext): Partial<SampleData> {
  const buildTasks = (outlines: TaskOutline[]): Draft<Task>[] =>
    outlines.map((outline, index) =>
      buildTask(outline.title, { ...outline, createdAt: context.now - (12 - index) * DAY_MS }),
    );
  const plannedTasks = buildTasks(outlinePlannedTasks(context));
  return {
    tasks: [...plannedTasks, ...buildTasks(outlineOtherTasks(context))],
    ...buildPlan(getMorningMoment(context, 7 * 60), plannedTasks),
  };
}
