import { max, sumBy } from 'lodash-es';
import type { Reader, Transaction } from '../../db/createDatabase';
import { countOpenTasksByCategory, listCategories } from '../../db/repositories/categoryRepository';
import { deleteRecords, saveRecords } from '../../db/repositories/recordRepository';
import { categoryTable } from '../../db/tables/taskTables';
import {
  findCategoryById,
  findCategoryByName,
  getNextCategoryColor,
  groupCategories,
  type Category,
  type CategoryGroup,
} from '../../models/category';
import { createId } from '../../models/record';
import type { ServiceContext } from '../ServiceContext';

export class DuplicateCategoryError extends Error {
  constructor() {
    super('name must differ from that of every other category, ignoring case and outer spaces');
    this.name = 'DuplicateCategoryError';
  }
}

export interface CategorySummary extends CategoryGroup {
  openTaskCount: number;
}

type CategoryFields = Pick<Category, 'name' | 'color'>;

/** Categories that share a name are one to every method. */
export interface CategoryService {
  listCategories(): Promise<CategoryGroup[]>;
  listSummaries(): Promise<CategorySummary[]>;
  /** Returns the new id. Throws a ZodError or a DuplicateCategoryError for invalid `fields`. */
  createCategory(fields: Pick<Category, 'name'> & Partial<CategoryFields>): Promise<string>;
  /** Returns the id of the category that has `name`, and creates it when there is none. */
  ensureCategory(name: string): Promise<string>;
  updateCategory(id: string, fields: CategoryFields): Promise<void>;
  /**
   * Its tasks then read as uncategorised. They are not rewritten, because that write would replace
   * another device's unsynced edits to them.
   */
  deleteCategory(id: string): Promise<void>;
}

async function listGroups(reader: Reader): Promise<CategoryGroup[]> {
  return groupCategories(await listCategories(reader));
}

async function createCategory(
  transaction: Transaction,
  { name, color }: Pick<Category, 'name'> & Partial<CategoryFields>,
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

async function updateCategory(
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

export function createCategoryService({ database }: ServiceContext): CategoryService {
  return {
    listCategories: () => listGroups(database),
    async listSummaries() {
      const groups = await listGroups(database);
      const counts = await countOpenTasksByCategory(database);
      return groups.map((group) => ({
        ...group,
        openTaskCount: sumBy(counts, ({ categoryId, taskCount }) =>
          categoryId !== null && group.memberIds.includes(categoryId) ? taskCount : 0,
        ),
      }));
    },
    createCategory: (fields) =>
      database.runTransaction((transaction) => createCategory(transaction, fields)),
    ensureCategory: (name) =>
      database.runTransaction(async (transaction) => {
        const existing = findCategoryByName(await listGroups(transaction), name);
        return existing?.id ?? createCategory(transaction, { name });
      }),
    updateCategory: (id, fields) =>
      database.runTransaction((transaction) => updateCategory(transaction, id, fields)),
    deleteCategory: (id) =>
      database.runTransaction(async (transaction) => {
        const group = findCategoryById(await listGroups(transaction), id);
        await deleteRecords(transaction, categoryTable, group?.memberIds ?? []);
      }),
  };
}
