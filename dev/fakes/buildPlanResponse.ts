import type { PlanPrompt } from '../../src/device/PlanModel';
import { EFFORT_POINTS, type Effort, type Priority } from '../../src/models/task';

interface PromptTask {
  id: string;
  priority: Priority;
  effort: Effort;
  due?: string | null;
}

interface PromptInput {
  today: string;
  effortBudget: number;
  /** Ranked best first. */
  tasks: PromptTask[];
  moods: { score: number }[];
}

const MAX_ITEM_COUNT = 6;

function buildReason(task: PromptTask, input: PromptInput): string {
  const dueDate = task.due?.slice(0, 10);
  const today = input.today.slice(0, 10);
  const hasLowMood = input.moods.some((mood) => mood.score <= 2);
  if (dueDate && dueDate < today) return 'Clearing it early frees up your day.';
  if (dueDate === today)
    return task.effort === 'small' ? 'Quick to finish in time.' : 'Start while there is time.';
  if (task.priority === 'high') return 'High priority, best done while you are fresh.';
  if (task.effort === 'small') {
    return hasLowMood ? 'An easy win after a harder day.' : 'A quick win between bigger tasks.';
  }
  return dueDate ? 'Due soon, so a start today helps.' : 'Fits the energy you have left.';
}

/** Takes the tasks of `prompt` in order, skipping those that exceed its effort budget. */
export function buildPlanResponse(prompt: PlanPrompt): string {
  const input = JSON.parse(prompt.input) as PromptInput;
  const items = [];
  let remainingEffort = input.effortBudget;
  for (const task of input.tasks) {
    const effort = EFFORT_POINTS[task.effort];
    if (effort > remainingEffort || items.length === MAX_ITEM_COUNT) continue;
    remainingEffort -= effort;
    items.push({ taskId: task.id, reason: buildReason(task, input) });
  }
  return JSON.stringify({ items });
}
