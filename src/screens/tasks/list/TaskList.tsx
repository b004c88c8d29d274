import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { SectionLabel } from '../../../components/SectionLabel';
import { useScreenStyles } from '../../../components/useScreenStyles';
import { useCategories } from '../../../hooks/useCategories';
import { useCurrentMinute, useToday } from '../../../hooks/useClock';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useServices } from '../../../hooks/useServices';
import { findCategoryById } from '../../../models/category';
import type { Task } from '../../../models/task';
import type { TaskCursor, TaskFilter, TaskSection } from '../../../models/taskList';
import { buildTaskListItems, type TaskListItem } from './buildTaskListItems';
import { TaskListRow } from './TaskListRow';
import { useCompletionDelay } from './useCompletionDelay';

interface TaskListProps {
  filter: TaskFilter;
  /** Null outside the selection mode. */
  selectedIds: string[] | null;
  emptyState: ReactNode;
  onToggleSelection: (task: Task) => void;
  onOpenMenu: (task: Task) => void;
  onRescheduleOverdue: () => void;
}

const NO_TASKS: Task[] = [];

export function TaskList({
  filter,
  selectedIds,
  emptyState,
  onToggleSelection,
  onOpenMenu,
  onRescheduleOverdue,
}: TaskListProps): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('tasks');
  const { tasks, device } = useServices();
  const categories = useCategories();
  const today = useToday();
  const currentMinute = useCurrentMinute();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);

  const { query, loadNextPage } = usePagedQuery<Task, TaskCursor>({
    // The order is independent of the time. Only a due filter selects other rows as it passes.
    key: ['tasks', filter, filter.due === 'overdue' ? currentMinute : filter.due && today],
    tables: ['tasks', 'categories'],
    readPage: (cursor) => tasks.listTasks(filter, cursor),
    keepsPreviousData: true,
  });
  const { data: counts } = useDatabaseQuery({
    key: ['taskCounts', filter, currentMinute],
    tables: ['tasks', 'categories'],
    read: () => tasks.countOpenTasks(filter),
    keepsPreviousData: true,
  });
  const { visibleTasks, statusById, toggleTask } = useCompletionDelay(query.data ?? NO_TASKS);
  // Due times are whole minutes, so a task is overdue from just after the start of its minute.
  const items = useMemo(
    () => buildTaskListItems(visibleTasks, currentMinute + 1, device.clock),
    [visibleTasks, currentMinute, device.clock],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderHeader(section: TaskSection): ReactNode {
    const name = t(`sections.${section}`);
    const count = section === 'done' ? undefined : counts?.[section];
    const isOverdue = section === 'overdue';
    return (
      <SectionLabel
        label={count === undefined ? name : t('sectionWithCount', { section: name, count })}
        tone={isOverdue ? 'danger' : 'muted'}
        action={
          isOverdue ? { label: t('reschedule.title'), onPress: onRescheduleOverdue } : undefined
        }
      />
    );
  }

  function renderRow({ task, position }: Extract<TaskListItem, { type: 'task' }>): ReactNode {
    return (
      <TaskListRow
        task={{ ...task, status: statusById[task.id] ?? task.status }}
        category={findCategoryById(categories, task.categoryId)}
        position={position}
        isSelected={selectedIds?.includes(task.id)}
        onToggle={toggleTask}
        onToggleSelection={onToggleSelection}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <QueryState query={query}>
      {() =>
        items.length === 0 ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.emptyContent}
          >
            {emptyState}
          </ScrollView>
        ) : (
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) => (
              <>{item.type === 'header' ? renderHeader(item.key) : renderRow(item)}</>
            )}
            onEndReached={loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenStyles.listContent}
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
