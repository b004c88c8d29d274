import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/useToast';
import { useAction } from '../../../hooks/useAction';
import { useCategories } from '../../../hooks/useCategories';
import { useServices } from '../../../hooks/useServices';
import { shortenTitle } from '../../../hooks/useTaskActions';
import { findCategoryById } from '../../../models/category';
import type { PlanEntry } from '../../../models/plan';
import type { CalendarDate } from '../../../models/time';
import { EditableEntryList } from './EditableEntryList';
import { PlanRow } from './PlanRow';
import { SortableEntryList, type ScrollRef } from './SortableEntryList';
import { useDisplayOrder } from './useDisplayOrder';
import { listMovableTaskIds, useMoveEntry } from './useEntryMoves';

const LONG_PRESS_DELAY_MS = 350;

interface StoredPlanListProps {
  date: CalendarDate;
  entries: PlanEntry[];
  isEditing: boolean;
  scrollRef: ScrollRef;
}

export function StoredPlanList({
  date,
  entries,
  isEditing,
  scrollRef,
}: StoredPlanListProps): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const { plans } = useServices();
  const { showToast } = useToast();
  const runAction = useAction();
  const categories = useCategories();
  const displayedEntries = useDisplayOrder(entries);
  // The sortable list keeps a dropped row where it is. After a failed save it must be remounted.
  const [failureCount, setFailureCount] = useState(0);

  const saveOrder = useCallback(
    (taskIds: string[]) =>
      runAction(() =>
        plans.reorderTasks(date, taskIds).catch((error: unknown) => {
          setFailureCount((count) => count + 1);
          throw error;
        }),
      ),
    [date, plans, runAction],
  );
  const moveEntry = useMoveEntry(displayedEntries, saveOrder);

  const removeEntry = useCallback(
    ({ taskId, task }: PlanEntry) =>
      runAction(async () => {
        await plans.removeTask(date, taskId);
        const restoreEntry = (): void => runAction(() => plans.restoreTask(date, taskId));
        showToast({
          message: t('plan.removed', { title: shortenTitle(task?.title ?? t('plan.absentTask')) }),
          actions: [{ label: t('common:undo'), onPress: restoreEntry }],
        });
      }),
    [date, plans, runAction, showToast, t],
  );

  const renderRow = useCallback(
    (entry: PlanEntry) => (
      <PlanRow
        entry={entry}
        category={findCategoryById(categories, entry.task?.categoryId ?? null)}
        onMove={moveEntry}
        onRemove={removeEntry}
      />
    ),
    [categories, moveEntry, removeEntry],
  );

  // Completed items keep their stored positions, so that unchecking one returns it to its index.
  function saveDraggedOrder(taskIds: string[]): void {
    const movableTaskIds = listMovableTaskIds(entries);
    saveOrder(taskIds.filter((taskId) => movableTaskIds.includes(taskId)));
  }

  const listProps = { entries: displayedEntries, scrollRef, onReorder: saveDraggedOrder };
  return isEditing ? (
    <EditableEntryList key={failureCount} {...listProps} onRemove={removeEntry} />
  ) : (
    <SortableEntryList
      key={failureCount}
      {...listProps}
      renderRow={renderRow}
      activationDelayMs={LONG_PRESS_DELAY_MS}
    />
  );
}
