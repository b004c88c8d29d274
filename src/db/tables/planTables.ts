import {
  EMPTY_PLAN,
  EMPTY_PLAN_ITEM,
  planItemSchema,
  planSchema,
  type Plan,
  type PlanItem,
} from '../../models/plan';
import type { RecordTable } from '../RecordTable';
import { planItems, plans } from '../schema/plans';

export const planTable: RecordTable<Plan> = {
  kind: 'plan',
  syncType: 'plan',
  table: plans,
  schema: planSchema,
  emptyContent: EMPTY_PLAN,
};

export const planItemTable: RecordTable<PlanItem> = {
  kind: 'planItem',
  syncType: 'plan',
  table: planItems,
  schema: planItemSchema,
  emptyContent: EMPTY_PLAN_ITEM,
};
