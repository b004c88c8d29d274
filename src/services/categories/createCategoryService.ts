import { sumBy } from 'lodash-es';
import {
  countOpenTasksByCategory,
  listCategoryGroups,
} from '../../db/repositories/categoryRepository';
import type { CategoryFields, CategoryGroup } from '../../models/category';
import type { ServiceContext } from '../ServiceContext';
import { createCategory, deleteCategory, updateCategory, type NewCategory } from './categoryWrites';

export interface CategorySummary extends CategoryGroup {
  openTaskCount: number;
}

/** Categories that share a name are one to every method. */
export interface CategoryService {
  listCategories(): Promise<CategoryGroup[]>;
  listSummaries(): Promise<CategorySummary[]>;
  /** Returns the new id. Throws a ZodError or a DuplicateCategoryError for invalid `fields`. */
  createCategory(fields: NewCategory): Promise<string>;
  updateCategory(id: string, fields: CategoryFields): Promise<void>;
  /**
   * Its tasks then read as uncategorised. They are not rewritten, because that write would replace
   * another device's unsynced edits to them.
   */
  deleteCategory(id: string): Promise<void>;
}

export function createCategoryService({ database }: ServiceContext): CategoryService {
  return {
    listCategories: () => listCategoryGroups(database),
    async listSummaries() {
      const groups = await listCategoryGroups(database);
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
    updateCategory: (id, fields) =>
      database.runTransaction((transaction) => updateCategory(transaction, id, fields)),
    deleteCategory: (id) =>
      database.runTransaction((transaction) => deleteCategory(transaction, id)),
  };
}
