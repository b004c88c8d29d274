import { count, isNull } from 'drizzle-orm';
import { groupCategories, type Category, type CategoryGroup } from '../../models/category';
import type { Reader } from '../createDatabase';
import { categories, isOpenTask, tasks } from '../schema/tasks';

export function listCategories(reader: Reader): Promise<Category[]> {
  return reader.orm.select().from(categories).where(isNull(categories.deletedAt));
}

export async function listCategoryGroups(reader: Reader): Promise<CategoryGroup[]> {
  return groupCategories(await listCategories(reader));
}

export function countOpenTasksByCategory(
  reader: Reader,
): Promise<{ categoryId: string | null; taskCount: number }[]> {
  return reader.orm
    .select({ categoryId: tasks.categoryId, taskCount: count() })
    .from(tasks)
    .where(isOpenTask)
    .groupBy(tasks.categoryId);
}
