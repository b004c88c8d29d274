import type { TFunction } from 'i18next';
import { keyBy } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { listPaceByMood } from '../../db/repositories/insightsRepository';
import { listPlanCandidates, listRecentMoods } from '../../db/repositories/planningRepository';
import { listPlanEntries } from '../../db/repositories/planRepository';
import { findRecords } from '../../db/repositories/recordRepository';
import { taskTable } from '../../db/tables/taskTables';
import type { Clock } from '../../device/Clock';
import { getPlanTotals, isEntryDone, type PlanEntry, type ProposedItem } from '../../models/plan';
import {
  getPlanReason,
  isDueBy,
  rankCandidates,
  type Pace,
  type PlanCandidate,
  type PlanningDay,
} from '../../models/planner';
import type { PromptMood } from '../../models/planPrompt';
import type { Task } from '../../models/task';
import { toLocalDate, type CalendarDate } from '../../models/time';

const MAX_ALSO_DUE_COUNT = 20;

export interface ProposedEntry extends PlanEntry {
  task: Task;
}

/** A plan that is not stored until the user accepts it. */
export interface PlanProposal {
  entries: ProposedEntry[];
  /** The highest-ranking of the due tasks that `entries` omits. */
  alsoDue: ProposedEntry[];
  /** The number of due tasks that are in neither list. */
  unlistedDueCount: number;
  hasCandidates: boolean;
  pace: Pace;
}

/** What the planner and the AI plan both start from. */
export interface PlanningInput {
  day: PlanningDay;
  rankedCandidates: PlanCandidate[];
  recentMoods: PromptMood[];
  pace: Pace;
}

export async function readPlanningInput(
  reader: Reader,
  date: CalendarDate,
  clock: Clock,
): Promise<PlanningInput> {
  const day = { date, zone: clock };
  const today = toLocalDate(clock.getTime(), clock);
  const recentMoods = await listRecentMoods(reader, date);
  const mood = recentMoods.find(({ localDate }) => localDate === date)?.score ?? null;
  const paces = mood === null ? [] : await listPaceByMood(reader, today);
  const doneEntries = (await listPlanEntries(reader, date)).filter(isEntryDone);
  return {
    day,
    rankedCandidates: rankCandidates(await listPlanCandidates(reader, day), day),
    recentMoods,
    pace: {
      mood,
      usualEffort: paces.find((pace) => pace.mood === mood)?.usualEffortPoints ?? null,
      completedEffort: getPlanTotals(doneEntries).effortPoints,
    },
  };
}

export function explainCandidate(
  candidate: PlanCandidate,
  day: PlanningDay,
  t: TFunction,
): ProposedItem {
  const reason = getPlanReason(candidate, day);
  return {
    taskId: candidate.id,
    reason:
      'dayCount' in reason
        ? t(`reasons.${reason.kind}`, { ns: 'today', count: reason.dayCount })
        : t(`reasons.${reason.kind}`, { ns: 'today' }),
  };
}

/** Drops the items whose task is no longer open. */
export async function attachOpenTasks(
  reader: Reader,
  items: readonly ProposedItem[],
): Promise<ProposedEntry[]> {
  const taskIds = items.map((item) => item.taskId);
  const tasksById = keyBy(await findRecords(reader, taskTable, taskIds), 'id');
  return items.flatMap((item) => {
    const task = tasksById[item.taskId];
    return task?.status === 'open' ? [{ ...item, task }] : [];
  });
}

export async function buildProposal(
  reader: Reader,
  { day, rankedCandidates, pace }: PlanningInput,
  items: readonly ProposedItem[],
  t: TFunction,
): Promise<PlanProposal> {
  const proposedTaskIds = new Set(items.map((item) => item.taskId));
  const dueCandidates = rankedCandidates.filter(
    (candidate) => isDueBy(candidate, day) && !proposedTaskIds.has(candidate.id),
  );
  const dueItems = dueCandidates
    .slice(0, MAX_ALSO_DUE_COUNT)
    .map((candidate) => explainCandidate(candidate, day, t));
  return {
    entries: await attachOpenTasks(reader, items),
    alsoDue: await attachOpenTasks(reader, dueItems),
    unlistedDueCount: dueCandidates.length - dueItems.length,
    hasCandidates: rankedCandidates.length > 0,
    pace,
  };
}
