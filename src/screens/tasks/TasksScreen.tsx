import { xor } from 'lodash-es';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { Task } from '../../models/task';
import { UNCATEGORISED } from '../../models/taskList';
import { RescheduleSheet, type RescheduleTarget } from './list/RescheduleSheet';
import { SelectionBar } from './list/SelectionBar';
import { TaskFilterBar } from './list/TaskFilterBar';
import { TaskList } from './list/TaskList';
import { TaskListEmpty } from './list/TaskListEmpty';
import { useTaskFilter } from './list/useTaskFilter';

export function TasksScreen(): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { tasks } = useServices();
  const runAction = useAction();
  /** Null outside the selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [rescheduleTarget, setRescheduleTarget] = useState<RescheduleTarget | null>(null);

  // An action must never reach a task that the filter hides.
  const clearSelection = useCallback(() => setSelectedIds((ids) => ids && []), []);
  const filterState = useTaskFilter(clearSelection);
  const { filter } = filterState;

  const toggleSelection = useCallback(
    (task: Task) => setSelectedIds((ids) => xor(ids, [task.id])),
    [],
  );
  const openMenu = useCallback((task: Task) => setRescheduleTarget({ ids: [task.id], task }), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  function createTask(): void {
    navigation.navigate('TaskEditor', {
      categoryId: filter.categoryId === UNCATEGORISED ? undefined : filter.categoryId,
    });
  }

  async function rescheduleOverdue(): Promise<void> {
    setRescheduleTarget({ ids: await tasks.listOverdueTaskIds(filter) });
  }

  function getTitle(): string {
    if (selectedIds === null) {
      return t('title');
    }
    return selectedIds.length === 0
      ? t('selection.emptyTitle')
      : t('selection.title', { count: selectedIds.length });
  }

  return (
    <TabScreen
      title={getTitle()}
      actions={
        selectedIds === null ? (
          <>
            <IconButton
              icon={ListChecks}
              accessibilityLabel={t('selection.start')}
              onPress={() => setSelectedIds([])}
            />
            <IconButton
              icon={Tags}
              accessibilityLabel={t('categories.title')}
              onPress={() => navigation.navigate('Categories')}
            />
            <IconButton icon={Plus} accessibilityLabel={t('newTask')} onPress={createTask} />
          </>
        ) : (
          <IconButton icon={X} accessibilityLabel={t('selection.end')} onPress={endSelection} />
        )
      }
    >
      <TaskFilterBar {...filterState} />
      <TaskList
        filter={filter}
        selectedIds={selectedIds}
        emptyState={<TaskListEmpty {...filterState} onCreateTask={createTask} />}
        onToggleSelection={toggleSelection}
        onOpenMenu={openMenu}
        onRescheduleOverdue={() => runAction(rescheduleOverdue)}
      />
      {selectedIds !== null && (
        <SelectionBar
          selectedIds={selectedIds}
          onReschedule={() => setRescheduleTarget({ ids: selectedIds })}
          onFinish={endSelection}
        />
      )}
      {rescheduleTarget !== null && (
        <RescheduleSheet
          target={rescheduleTarget}
          onSelectTask={toggleSelection}
          onRescheduled={endSelection}
          onClose={() => setRescheduleTarget(null)}
        />
      )}
    </TabScreen>
  );
}
