import { fillBudget, getEffortBudget } from '../../models/planner';
import type { CalendarDate } from '../../models/time';
import type { ServiceContext } from '../ServiceContext';
import {
  attachOpenTasks,
  buildProposal,
  explainCandidate,
  readPlanningInput,
  type PlanProposal,
  type ProposedEntry,
} from './planProposal';

export interface PlannerService {
  /** The same tasks, check-ins and `date` always give the same proposal. */
  proposePlan(date: CalendarDate): Promise<PlanProposal>;
  /** Returns entries without a reason, for the open tasks that the user adds to a proposal. */
  buildEntries(taskIds: readonly string[]): Promise<ProposedEntry[]>;
}

export function createPlannerService({ database, device, i18n }: ServiceContext): PlannerService {
  return {
    async proposePlan(date) {
      const input = await readPlanningInput(database, date, device.clock);
      const items = fillBudget(input.rankedCandidates, getEffortBudget(input.pace)).map(
        (candidate) => explainCandidate(candidate, input.day, i18n.t),
      );
      return buildProposal(database, input, items, i18n.t);
    },
    buildEntries: (taskIds) =>
      attachOpenTasks(
        database,
        taskIds.map((taskId) => ({ taskId, reason: null })),
      ),
  };
}
