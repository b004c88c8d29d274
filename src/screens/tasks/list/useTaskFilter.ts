import { useCallback, useMemo, useState } from 'react';
import { useCategories } from '../../../hooks/useCategories';
import { findCategoryById } from '../../../models/category';
import { UNCATEGORISED, type TaskFilter } from '../../../models/taskList';

export interface TaskFilterState {
  filter: TaskFilter;
  /** Changes on each reset. The search field, which holds its own text, uses it as its key. */
  resetCount: number;
  updateFilter: (changes: TaskFilter) => void;
  resetFilter: () => void;
}

const INITIAL_FILTER: TaskFilter = { status: 'open' };

export function useTaskFilter(onChange: () => void): TaskFilterState {
  const categories = useCategories();
  const [chosenFilter, setChosenFilter] = useState(INITIAL_FILTER);
  const [resetCount, setResetCount] = useState(0);

  const { categoryId = UNCATEGORISED } = chosenFilter;
  const isCategoryDeleted =
    categoryId !== UNCATEGORISED && findCategoryById(categories, categoryId) === undefined;
  const filter = useMemo(
    () => (isCategoryDeleted ? { ...chosenFilter, categoryId: undefined } : chosenFilter),
    [chosenFilter, isCategoryDeleted],
  );

  const updateFilter = useCallback(
    (changes: TaskFilter) => {
      setChosenFilter((previous) => ({ ...previous, ...changes }));
      onChange();
    },
    [onChange],
  );

  function resetFilter(): void {
    setChosenFilter(INITIAL_FILTER);
    setResetCount(resetCount + 1);
    onChange();
  }

  return { filter, resetCount, updateFilter, resetFilter };
}
