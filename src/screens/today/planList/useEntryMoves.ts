import { clamp } from 'lodash-es';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityActionInfo } from 'react-native';
import { isEntryDone, reorderItems, type PlanEntry } from '../../../models/plan';

const MOVE_OFFSETS = { moveToTop: -Infinity, moveUp: -1, moveDown: 1 } as const;

type MoveName = keyof typeof MOVE_OFFSETS;
export type MoveEntry = (taskId: string, move: MoveName) => void;

export const MOVE_NAMES = Object.keys(MOVE_OFFSETS) as MoveName[];

export function isMoveName(name: string): name is MoveName {
  return name in MOVE_OFFSETS;
}

/** Completed entries are listed last, and cannot be moved. */
export function listMovableTaskIds(entries: readonly PlanEntry[]): string[] {
  return entries.filter((entry) => !isEntryDone(entry)).map((entry) => entry.taskId);
}

/** Returns the alternative to dragging. It stays stable while `entries` changes. */
export function useMoveEntry(
  entries: readonly PlanEntry[],
  onReorder: (taskIds: string[]) => void,
): MoveEntry {
  const { t } = useTranslation('today');
  const entriesRef = useRef(entries);
  useEffect(() => {
    entriesRef.current = entries;
  }, [entries]);

  return useCallback(
    (taskId, move) => {
      const taskIds = listMovableTaskIds(entriesRef.current);
      const fromIndex = taskIds.indexOf(taskId);
      if (fromIndex === -1) {
        return;
      }
      const toIndex = clamp(fromIndex + MOVE_OFFSETS[move], 0, taskIds.length - 1);
      taskIds.splice(fromIndex, 1);
      taskIds.splice(toIndex, 0, taskId);
      // A second move can arrive before the saved order is read back.
      entriesRef.current = reorderItems(entriesRef.current, taskIds);
      onReorder(taskIds);
      AccessibilityInfo.announceForAccessibility(
        t('plan.moved', { position: toIndex + 1, total: taskIds.length }),
      );
    },
    [onReorder, t],
  );
}

export function useMoveActions(entry: PlanEntry): AccessibilityActionInfo[] {
  const { t } = useTranslation('today');
  return isEntryDone(entry) ? [] : MOVE_NAMES.map((name) => ({ name, label: t(`plan.${name}`) }));
}
