import { omit } from 'lodash-es';
import { useCallback, useEffect, useState } from 'react';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { Task } from '../../../models/task';
import { motion } from '../../../theme/tokens';

type StatusById = Partial<Record<string, Task['status']>>;

interface CompletionDelay {
  /** The list as it was before the latest toggles. */
  visibleTasks: Task[];
  /** The new status of each toggled task, until the list catches up. */
  statusById: StatusById;
  toggleTask: (task: Task) => void;
}

/**
 * Saves a toggle at once, but keeps the rows still for a moment: the user sees the tick, and can
 * tick the next row before it moves.
 */
export function useCompletionDelay(tasks: Task[]): CompletionDelay {
  const actions = useTaskActions();
  const [statusById, setStatusById] = useState<StatusById>({});
  const [visibleTasks, setVisibleTasks] = useState(tasks);
  const isDelaying = Object.keys(statusById).length > 0;
  if (!isDelaying && visibleTasks !== tasks) {
    setVisibleTasks(tasks);
  }

  useEffect(() => {
    if (!isDelaying) {
      return undefined;
    }
    const timer = setTimeout(() => setStatusById({}), motion.completionDelay);
    return () => clearTimeout(timer);
  }, [isDelaying, statusById]);

  const toggleTask = useCallback(
    (task: Task) => {
      setStatusById((statuses) => ({
        ...statuses,
        [task.id]: task.status === 'open' ? 'done' : 'open',
      }));
      void actions.toggleTask(task).then((isSaved) => {
        if (!isSaved) {
          setStatusById((statuses) => omit(statuses, task.id));
        }
      });
    },
    [actions],
  );

  return { visibleTasks, statusById, toggleTask };
}
