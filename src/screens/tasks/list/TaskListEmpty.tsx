import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import type { TaskFilterState } from './useTaskFilter';

export function TaskListEmpty({
  filter,
  updateFilter,
  resetFilter,
  onCreateTask,
}: TaskFilterState & { onCreateTask: () => void }): ReactNode {
  const { t } = useTranslation('tasks');
  const { tasks } = useServices();
  const { status, query, categoryId, priority, due } = filter;
  const isFiltered = status === 'done' || [query, categoryId, priority, due].some(Boolean);
  const doneQuery = useDatabaseQuery({
    key: ['hasDoneTasks', filter],
    tables: ['tasks'],
    read: async () => (await tasks.listTasks({ ...filter, status: 'done' }, null)).items.length > 0,
    keepsPreviousData: true,
  });

  function renderState({ hasDoneTasks }: { hasDoneTasks: boolean }): ReactNode {
    if (isFiltered) {
      return (
        <EmptyState
          illustration="search"
          title={t('noResults.title')}
          message={t('noResults.message')}
        >
          {hasDoneTasks && (
            <Button
              variant="tint"
              label={t('noResults.includeDone')}
              onPress={() => updateFilter({ status: 'all' })}
            />
          )}
          <Button variant="secondary" label={t('noResults.clear')} onPress={resetFilter} />
        </EmptyState>
      );
    }
    const state = hasDoneTasks ? 'allDone' : 'empty';
    return (
      <EmptyState
        illustration={hasDoneTasks ? 'plan' : 'tasks'}
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      >
        <Button icon={Plus} label={t('empty.action')} onPress={onCreateTask} />
        {hasDoneTasks && (
          <Button
            variant="ghost"
            label={t('allDone.action')}
            onPress={() => updateFilter({ status: 'done' })}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <QueryState query={doneQuery}>{(hasDoneTasks) => renderState({ hasDoneTasks })}</QueryState>
  );
}
