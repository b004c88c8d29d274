import { isEqual } from 'lodash-es';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedRow, type RowPosition } from '../../../components/GroupedRow';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { SelectableTaskRow, TaskRow } from '../../../components/task/TaskRow';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { CategoryGroup } from '../../../models/category';
import type { Task } from '../../../models/task';

interface TaskListRowProps {
  task: Task;
  category: CategoryGroup | undefined;
  position: RowPosition;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onToggle: (task: Task) => void;
  onToggleSelection: (task: Task) => void;
  onOpenMenu: (task: Task) => void;
}

const MENU_ACTION_NAME = 'longpress';

// Props are compared by value, because a refetch creates new objects for the rows that have moved.
export const TaskListRow = memo(function TaskListRow({
  task,
  category,
  position,
  isSelected,
  onToggle,
  onToggleSelection,
  onOpenMenu,
}: TaskListRowProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { openTask, deleteTask } = useTaskActions();
  const summary = { task, category, dueStyle: 'sectioned' as const };

  if (isSelected !== undefined) {
    return (
      <GroupedRow position={position}>
        <SelectableTaskRow {...summary} isSelected={isSelected} onPress={onToggleSelection} />
      </GroupedRow>
    );
  }
  const reopenAppearance =
    task.status === 'done' ? { label: t('actions.reopen'), icon: Undo2 } : {};
  return (
    <GroupedRow position={position}>
      <SwipeableRow
        recyclingKey={task.id}
        completeAction={{ ...reopenAppearance, onTrigger: () => onToggle(task) }}
        deleteAction={{ onTrigger: () => void deleteTask(task) }}
      >
        {({ accessibilityActions = [], onAccessibilityAction }) => (
          <TaskRow
            {...summary}
            onToggle={onToggle}
            onPress={openTask}
            onLongPress={onOpenMenu}
            accessibilityActions={[
              ...accessibilityActions,
              { name: MENU_ACTION_NAME, label: t('actions.more') },
            ]}
            onAccessibilityAction={(event) =>
              event.nativeEvent.actionName === MENU_ACTION_NAME
                ? onOpenMenu(task)
                : onAccessibilityAction(event)
            }
          />
        )}
      </SwipeableRow>
    </GroupedRow>
  );
}, isEqual);
