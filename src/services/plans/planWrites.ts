import { keyBy, uniqBy } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import { listPlanEntries, listPlanItems } from '../../db/repositories/planRepository';
import {
  deleteRecords,
  findRecord,
  findRecords,
  saveRecords,
} from '../../db/repositories/recordRepository';
import { planItemTable, planTable } from '../../db/tables/planTables';
import { taskTable } from '../../db/tables/taskTables';
import {
  getPlanId,
  getPlanItemId,
  isEntryOpen,
  reorderItems,
  type Plan,
  type ProposedItem,
} from '../../models/plan';
import type { CalendarDate } from '../../models/time';

export interface AcceptedProposal {
  source: Plan['source'];
  items: readonly ProposedItem[];
  /** `replace` removes the plan's open items first. `merge` keeps them, in their order. */
  mode: 'replace' | 'merge';
}

/** Without `source`, an existing plan keeps its own. */
async function savePlan(
  transaction: Transaction,
  date: CalendarDate,
  source?: Plan['source'],
): Promise<void> {
  const id = getPlanId(date);
  const plan = await findRecord(transaction, planTable, id);
  if (plan === null || (source !== undefined && source !== plan.source)) {
    await saveRecords(transaction, planTable, [
      { id, date, source: source ?? 'manual', createdAt: plan?.createdAt ?? transaction.now },
    ]);
  }
}

/** Appends the items whose task is open and not yet in the plan. */
export async function appendItems(
  transaction: Transaction,
  date: CalendarDate,
  items: readonly ProposedItem[],
): Promise<void> {
  const existingItems = await listPlanItems(transaction, date);
  const plannedTaskIds = new Set(existingItems.map((item) => item.taskId));
  const taskIds = items.map((item) => item.taskId);
  const tasksById = keyBy(await findRecords(transaction, taskTable, taskIds), 'id');
  const firstPosition = (existingItems.at(-1)?.position ?? -1) + 1;
  const drafts = uniqBy(items, 'taskId')
    .filter(({ taskId }) => tasksById[taskId]?.status === 'open' && !plannedTaskIds.has(taskId))
    .map(({ taskId, reason }, index) => ({
      id: getPlanItemId(date, taskId),
      planId: getPlanId(date),
      taskId,
      reason,
      position: firstPosition + index,
    }));
  if (drafts.length > 0) {
    await savePlan(transaction, date);
    await saveRecords(transaction, planItemTable, drafts);
  }
}

/** Writes only the items that move, so that a reorder overrides few edits from another device. */
export async function saveOrder(
  transaction: Transaction,
  date: CalendarDate,
  orderedTaskIds: readonly string[],
): Promise<void> {
  const items = reorderItems(await listPlanItems(transaction, date), orderedTaskIds);
  const movedItems = items.flatMap((item, position) =>
    item.position === position ? [] : [{ ...item, position }],
  );
  await saveRecords(transaction, planItemTable, movedItems);
}

export async function acceptProposal(
  transaction: Transaction,
  date: CalendarDate,
  { source, items, mode }: AcceptedProposal,
): Promise<void> {
  if (mode === 'replace') {
    const openEntries = (await listPlanEntries(transaction, date)).filter(isEntryOpen);
    const itemIds = openEntries.map((entry) => getPlanItemId(date, entry.taskId));
    await deleteRecords(transaction, planItemTable, itemIds);
  } else {
    const proposedItems = keyBy(items, 'taskId');
    const explainedItems = (await listPlanItems(transaction, date)).flatMap((item) => {
      const reason = proposedItems[item.taskId]?.reason ?? item.reason;
      return reason === item.reason ? [] : [{ ...item, reason }];
    });
    await saveRecords(transaction, planItemTable, explainedItems);
  }
  await savePlan(transaction, date, source);
  await appendItems(transaction, date, items);
}
