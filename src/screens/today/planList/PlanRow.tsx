import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListMinus from 'lucide-react-native/icons/list-minus';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable, { useItemContext } from 'react-native-sortables';
import { ListRow } from '../../../components/ListRow';
import {
  SwipeableRow,
  type SwipeAccessibilityProps,
  type SwipeAction,
} from '../../../components/SwipeableRow';
import { TaskRow } from '../../../components/task/TaskRow';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { CategoryGroup } from '../../../models/category';
import { isEntryDone, type PlanEntry } from '../../../models/plan';
import type { Task } from '../../../models/task';
import { isMoveName, useMoveActions, type MoveEntry } from './useEntryMoves';

interface PlanRowProps {
  entry: PlanEntry;
  category: CategoryGroup | undefined;
  onMove: MoveEntry;
  onRemove: (entry: PlanEntry) => void;
}

export const PlanRow = memo(function PlanRow({
  entry,
  category,
  onMove,
  onRemove,
}: PlanRowProps): ReactNode {
  const { t } = useTranslation('today');
  const { toggleTask, openTask } = useTaskActions();
  const moveActions = useMoveActions(entry);
  const { activationAnimationProgress } = useItemContext();
  const { task, taskId, reason } = entry;
  const isDone = isEntryDone(entry);

  // The release that drops a dragged row must not also count as a press on it.
  function ignoreWhileLifted(action: (task: Task) => unknown): (task: Task) => void {
    return (pressedTask) => {
      if (activationAnimationProgress.get() === 0) {
        action(pressedTask);
      }
    };
  }

  function getToggleAction(): SwipeAction | undefined {
    if (task === null) {
      return undefined;
    }
    const onTrigger = (): void => void toggleTask(task);
    return isDone ? { onTrigger, label: t('plan.reopen'), icon: Undo } : { onTrigger };
  }

  function renderContent(swipeProps: SwipeAccessibilityProps): ReactNode {
    const accessibilityProps: SwipeAccessibilityProps = {
      accessibilityActions: [...swipeProps.accessibilityActions, ...moveActions],
      onAccessibilityAction(event) {
        const { actionName } = event.nativeEvent;
        if (isMoveName(actionName)) {
          onMove(taskId, actionName);
        } else {
          swipeProps.onAccessibilityAction(event);
        }
      },
    };
    return task === null ? (
      <ListRow
        {...accessibilityProps}
        icon={CloudOff}
        title={t('plan.absentTask')}
        subtitle={t('plan.absentTaskHint')}
        isDisabled
      />
    ) : (
      <TaskRow
        {...accessibilityProps}
        task={task}
        category={category}
        reason={reason}
        onToggle={ignoreWhileLifted(toggleTask)}
        onPress={ignoreWhileLifted(openTask)}
      />
    );
  }

  return (
    <Sortable.Handle mode={isDone ? 'fixed-order' : 'draggable'}>
      <SwipeableRow
        recyclingKey={taskId}
        completeAction={getToggleAction()}
        deleteAction={{
          label: t('plan.remove'),
          icon: ListMinus,
          onTrigger: () => onRemove(entry),
        }}
      >
        {renderContent}
      </SwipeableRow>
    </Sortable.Handle>
  );
});
