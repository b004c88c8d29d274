import type { Reader } from '../../db/createDatabase';
import { listCategories } from '../../db/repositories/categoryRepository';
import { findCategoryById, groupCategories } from '../../models/category';
import { getEffortBudget } from '../../models/planner';
import { MAX_PROMPT_TASK_COUNT, type PromptData } from '../../models/planPrompt';
import { EFFORT_POINTS, type TaskDue } from '../../models/task';
import { MINUTE_MS, type TimeZone } from '../../models/time';
import type { PlanningInput } from '../planner/planProposal';

function formatDue({ dueDate, dueAt }: TaskDue, zone: TimeZone): string | null {
  if (dueAt === null) {
    return dueDate;
  }
  const wallClockReading = new Date(dueAt + zone.getUtcOffset(dueAt) * MINUTE_MS);
  return wallClockReading.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export async function readPromptData(
  reader: Reader,
  { day, rankedCandidates, recentMoods, pace }: PlanningInput,
): Promise<PromptData> {
  const categories = groupCategories(await listCategories(reader));
  const tasks = rankedCandidates.slice(0, MAX_PROMPT_TASK_COUNT).map((candidate) => ({
    id: candidate.id,
    title: candidate.title,
    category: findCategoryById(categories, candidate.categoryId)?.name ?? null,
    priority: candidate.priority,
    effort: candidate.effort,
    due: formatDue(candidate, day.zone),
  }));
  // The model must return at least one item, so the budget always admits the first task.
  const firstTaskEffort = EFFORT_POINTS[tasks[0]?.effort ?? 'small'];
  return {
    today: day.date,
    effortBudget: Math.max(getEffortBudget(pace), firstTaskEffort),
    tasks,
    moods: recentMoods,
  };
}
