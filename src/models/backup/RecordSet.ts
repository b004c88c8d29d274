import type { ZodType } from 'zod';
import { categorySchema, type Category } from '../category';
import { checkInSchema, type CheckIn } from '../checkIn';
import { journalEntrySchema, type JournalEntry } from '../journalEntry';
import { planItemSchema, planSchema, type Plan, type PlanItem } from '../plan';
import type { SyncedRecord } from '../record';
import { taskSchema, type Task } from '../task';

export interface RecordSet {
  categories: Category[];
  tasks: Task[];
  plans: Plan[];
  planItems: PlanItem[];
  checkIns: CheckIn[];
  journalEntries: JournalEntry[];
}

export type CollectionName = keyof RecordSet;

export type RecordCounts = Record<CollectionName, number>;

export const COLLECTION_SCHEMAS: Record<CollectionName, ZodType<SyncedRecord>> = {
  categories: categorySchema,
  tasks: taskSchema,
  plans: planSchema,
  planItems: planItemSchema,
  checkIns: checkInSchema,
  journalEntries: journalEntrySchema,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

export function createRecordSet(): RecordSet {
  return { categories: [], tasks: [], plans: [], planItems: [], checkIns: [], journalEntries: [] };
}

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}

export function countRecords(records: RecordSet): number {
  return COLLECTION_NAMES.reduce((total, name) => total + records[name].length, 0);
}
