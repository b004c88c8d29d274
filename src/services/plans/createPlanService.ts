import { union } from 'lodash-es';
import { listPlanEntries } from '../../db/repositories/planRepository';
import { deleteRecords, undeleteRecords } from '../../db/repositories/recordRepository';
import { planItemTable } from '../../db/tables/planTables';
import { getPlanItemId, type PlanEntry } from '../../models/plan';
import type { CalendarDate } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import {
  declinedOffersDefinition,
  getDeclinedTaskIds,
  type DeclinedOffers,
} from '../../store/declinedOffers';
import type { ServiceContext } from '../ServiceContext';
import { findOffer, type PlanOffer } from './findOffer';
import { acceptProposal, appendItems, saveOrder, type AcceptedProposal } from './planWrites';

export interface PlanService {
  declinedOffers: ReadonlyStore<DeclinedOffers>;
  listEntries(date: CalendarDate): Promise<PlanEntry[]>;
  /** Appends the tasks in the given order. Ignores a task that is not open or is already planned. */
  addTasks(date: CalendarDate, taskIds: readonly string[]): Promise<void>;
  removeTask(date: CalendarDate, taskId: string): Promise<void>;
  /** Undoes `removeTask`: the item returns with its position and its reason. */
  restoreTask(date: CalendarDate, taskId: string): Promise<void>;
  /** Items that `orderedTaskIds` omits keep their indexes. */
  reorderTasks(date: CalendarDate, orderedTaskIds: readonly string[]): Promise<void>;
  acceptProposal(date: CalendarDate, proposal: AcceptedProposal): Promise<void>;
  findOffer(date: CalendarDate): Promise<PlanOffer | null>;
  /** Stops offering these tasks for `date`, on this device. */
  declineTasks(date: CalendarDate, taskIds: readonly string[]): Promise<void>;
}

export function createPlanService({
  database,
  device,
  persistedStores,
}: ServiceContext): PlanService {
  const declinedOffers = persistedStores.create(declinedOffersDefinition);

  return {
    declinedOffers,
    listEntries: (date) => listPlanEntries(database, date),
    addTasks(date, taskIds) {
      const items = taskIds.map((taskId) => ({ taskId, reason: null }));
      return database.runTransaction((transaction) => appendItems(transaction, date, items));
    },
    removeTask: (date, taskId) =>
      database.runTransaction((transaction) =>
        deleteRecords(transaction, planItemTable, [getPlanItemId(date, taskId)]),
      ),
    restoreTask: (date, taskId) =>
      database.runTransaction((transaction) =>
        undeleteRecords(transaction, planItemTable, [getPlanItemId(date, taskId)]),
      ),
    reorderTasks: (date, orderedTaskIds) =>
      database.runTransaction((transaction) => saveOrder(transaction, date, orderedTaskIds)),
    acceptProposal: (date, proposal) =>
      database.runTransaction((transaction) => acceptProposal(transaction, date, proposal)),
    findOffer: (date) =>
      findOffer(database, {
        date,
        zone: device.clock,
        declinedTaskIds: getDeclinedTaskIds(declinedOffers.getState(), date),
      }),
    declineTasks: (date, taskIds) =>
      declinedOffers.update((declined) => ({
        date,
        taskIds: union(getDeclinedTaskIds(declined, date), taskIds),
      })),
  };
}
