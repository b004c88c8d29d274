import ListChecks from 'lucide-react-native/icons/list-checks';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { Task } from '../../../models/task';

interface TaskMenuRowsProps {
  task: Task;
  onSelectTask: (task: Task) => void;
  onClose: () => void;
}

export function TaskMenuRows({ task, onSelectTask, onClose }: TaskMenuRowsProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { planTasksToday, skipOccurrence, deleteTask } = useTaskActions();
  const isOpen = task.status === 'open';

  function applyAction(action: (task: Task) => unknown): void {
    onClose();
    action(task);
  }

  return (
    <RowGroup>
      {isOpen && (
        <ListRow
          icon={Sun}
          title={t('actions.addToPlan')}
          trailing={null}
          onPress={() => applyAction(({ id }) => planTasksToday([id]))}
        />
      )}
      {isOpen && task.recurrence !== null && (
        <ListRow
          icon={SkipForward}
          title={t('actions.skip')}
          trailing={null}
          onPress={() => applyAction(skipOccurrence)}
        />
      )}
      <ListRow
        icon={ListChecks}
        title={t('actions.select')}
        trailing={null}
        onPress={() => applyAction(onSelectTask)}
      />
      <ListRow
        icon={Trash}
        title={t('common:delete')}
        isDestructive
        onPress={() => applyAction(deleteTask)}
      />
    </RowGroup>
  );
}
