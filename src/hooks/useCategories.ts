import type { CategoryGroup } from '../models/category';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

const NO_CATEGORIES: CategoryGroup[] = [];

/** Returns an empty list while it loads. Look a task's category up with `findCategoryById`. */
export function useCategories(): CategoryGroup[] {
  const { categories } = useServices();
  const { data } = useDatabaseQuery({
    key: ['categories'],
    tables: ['categories'],
    read: () => categories.listCategories(),
  });
  return data ?? NO_CATEGORIES;
}
