import { clamp, sortBy } from 'lodash-es';
import { MOODS, type Mood } from './mood';
import { PLAN_EFFORT_LIMIT } from './plan';
import { EFFORT_POINTS, getDueDate, type Task } from './task';
import { getTaskSortKey } from './taskList';
import { countDaysBetween, toLocalDate, type CalendarDate, type TimeZone } from './time';

/** A task counts as due soon from this many days before its due date. */
export const DUE_SOON_DAY_COUNT = 3;
const LONG_WAIT_DAY_COUNT = 7;

const DEFAULT_BUDGETS: Record<Mood, number> = { 1: 3, 2: 4, 3: 6, 4: 8, 5: 9 };
const MOOD_WITHOUT_CHECK_IN: Mood = 3;

/** What planning may know about an open task. It has no notes and no checklist. */
export type PlanCandidate = Pick<
  Task,
  'id' | 'title' | 'categoryId' | 'priority' | 'effort' | 'dueDate' | 'dueAt' | 'createdAt'
>;

export interface PlanningDay {
  /** The day to plan. */
  date: CalendarDate;
  zone: TimeZone;
}

export interface Pace {
  /** The mood of the day's latest check-in. */
  mood: Mood | null;
  /** The effort that the user usually finishes in that mood; null without enough history. */
  usualEffort: number | null;
  /** The effort of the plan's completed items. */
  completedEffort: number;
}

export type PlanReason =
  | { kind: 'waiting'; dayCount: number }
  | { kind: 'overdue' | 'due' | 'dueSoon' | 'highPriority' | 'mediumPriority' | 'quick' | 'fits' };

export function getDailyEffort({ mood, usualEffort }: Pace): number {
  const effort = usualEffort ?? DEFAULT_BUDGETS[mood ?? MOOD_WITHOUT_CHECK_IN];
  return clamp(Math.round(effort), EFFORT_POINTS.small, PLAN_EFFORT_LIMIT);
}

/** Returns the lowest mood whose default budget covers the day's, and at most the day's own mood. */
export function getPaceLevel(pace: Pace): Mood {
  const mood = pace.mood ?? MOOD_WITHOUT_CHECK_IN;
  const dailyEffort = getDailyEffort(pace);
  return MOODS.find((level) => level < mood && DEFAULT_BUDGETS[level] >= dailyEffort) ?? mood;
}

/** Returns the effort that is left to plan. It is at least one small task's. */
export function getEffortBudget(pace: Pace): number {
  return Math.max(EFFORT_POINTS.small, getDailyEffort(pace) - pace.completedEffort);
}

/** Negative for an overdue task, and Infinity for a task without a date. */
function countDaysUntilDue(candidate: PlanCandidate, { date, zone }: PlanningDay): number {
  const dueDate = getDueDate(candidate, zone);
  return dueDate === null ? Infinity : countDaysBetween(date, dueDate);
}

export function isDueBy(candidate: PlanCandidate, day: PlanningDay): boolean {
  return countDaysUntilDue(candidate, day) <= 0;
}

/**
 * Ranks overdue tasks first, then those due on the day and on each of the next days, then all
 * others. Within each group, a higher priority and then an older task comes first.
 */
export function rankCandidates(
  candidates: readonly PlanCandidate[],
  day: PlanningDay,
): PlanCandidate[] {
  return sortBy(candidates, [
    (candidate) => clamp(countDaysUntilDue(candidate, day), -1, DUE_SOON_DAY_COUNT + 1),
    getTaskSortKey,
  ]);
}

/** Takes the candidates in order, and skips each one that would exceed `effortBudget`. */
export function fillBudget(
  rankedCandidates: readonly PlanCandidate[],
  effortBudget: number,
): PlanCandidate[] {
  const selected: PlanCandidate[] = [];
  let remainingEffort = effortBudget;
  for (const candidate of rankedCandidates) {
    if (EFFORT_POINTS[candidate.effort] <= remainingEffort) {
      selected.push(candidate);
      remainingEffort -= EFFORT_POINTS[candidate.effort];
    }
  }
  return selected;
}

/** Returns the strongest of the criteria that ranked `candidate`. */
export function getPlanReason(candidate: PlanCandidate, day: PlanningDay): PlanReason {
  const daysUntilDue = countDaysUntilDue(candidate, day);
  if (daysUntilDue <= 0) {
    return { kind: daysUntilDue < 0 ? 'overdue' : 'due' };
  }
  if (daysUntilDue <= DUE_SOON_DAY_COUNT) {
    return { kind: 'dueSoon' };
  }
  if (candidate.priority === 'high' || candidate.priority === 'medium') {
    return { kind: `${candidate.priority}Priority` };
  }
  const ageInDays = countDaysBetween(toLocalDate(candidate.createdAt, day.zone), day.date);
  if (ageInDays >= LONG_WAIT_DAY_COUNT) {
    return { kind: 'waiting', dayCount: ageInDays };
  }
  return { kind: candidate.effort === 'small' ? 'quick' : 'fits' };
}
