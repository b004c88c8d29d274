import { max } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import { listCategories, listCategoryGroups } from '../../db/repositories/categoryRepository';
import { deleteRecords, saveRecords } from '../../db/repositories/recordRepository';
import { categoryTable } from '../../db/tables/taskTables';
import {
  findCategoryById,
  findCategoryByName,
  getNextCategoryColor,
  groupCategories,
  type CategoryFields,
} from '../../models/category';
import { createId } from '../../models/record';

export class DuplicateCategoryError extends Error {
  constructor() {
    super('name must differ from that of every other category, ignoring case and outer spaces');
    this.name = 'DuplicateCategoryError';
  }
}

export type NewCategory = Pick<CategoryFields, 'name'> & Partial<CategoryFields>;

export async function createCategory(
  transaction: Transaction,
  { name, color }: NewCategory,
): Promise<string> {
  const categories = await listCategories(transaction);
  if (findCategoryByName(groupCategories(categories), name) !== undefined) {
    throw new DuplicateCategoryError();
  }
  const id = createId();
  const sortOrder = (max(categories.map((category) => category.sortOrder)) ?? -1) + 1;
  await saveRecords(transaction, categoryTable, [
    { id, name, color: color ?? getNextCategoryColor(categories), sortOrder },
  ]);
  return id;
}

export async function updateCategory(
  transaction: Transaction,
  id: string,
  fields: CategoryFields,
): Promise<void> {
  const categories = await listCategories(transaction);
  const groups = groupCategories(categories);
  const group = findCategoryById(groups, id);
  if (group === undefined) {
    throw new RangeError(`id ${id} names no category, or a deleted one`);
  }
  if ((findCategoryByName(groups, fields.name) ?? group) !== group) {
    throw new DuplicateCategoryError();
  }
  const members = categories.filter((category) => group.memberIds.includes(category.id));
  await saveRecords(
    transaction,
    categoryTable,
    members.map((member) => ({ ...member, ...fields })),
  );
}

/** Returns the id of the category that has `name`, and creates it when there is none. */
export async function ensureCategory(transaction: Transaction, name: string): Promise<string> {
  const existing = findCategoryByName(await listCategoryGroups(transaction), name);
  return existing?.id ?? createCategory(transaction, { name });
}

export async function deleteCategory(transaction: Transaction, id: string): Promise<void> {
  const group = findCategoryById(await listCategoryGroups(transaction), id);
  await deleteRecords(transaction, categoryTable, group?.memberIds ?? []);
}
