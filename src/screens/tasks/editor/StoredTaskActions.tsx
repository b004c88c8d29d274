import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useTaskActions } from '../../../hooks/useTaskActions';
import type { Task } from '../../../models/task';
import { createStyles } from '../../../theme/createStyles';
import type { EditorForm } from './useTaskForm';

interface StoredTaskActionsProps {
  task: Task;
  form: EditorForm;
  onSkip: () => void;
  onDeleted: () => void;
}

export function StoredTaskActions({
  task,
  form,
  onSkip,
  onDeleted,
}: StoredTaskActionsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const { deleteTask } = useTaskActions();
  const { runAction } = useExclusiveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const recurrence = useWatch({ control: form.control, name: 'recurrence' });
  const isRepeating = task.status === 'open' && task.recurrence !== null && recurrence !== null;

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    if (await deleteTask(task)) {
      onDeleted();
    }
  }

  return (
    <>
      <RowGroup style={styles.group}>
        {isRepeating && (
          <ListRow icon={SkipForward} title={t('actions.skip')} trailing={null} onPress={onSkip} />
        )}
        <ListRow
          icon={Trash}
          title={t('editor.deleteTask')}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('editor.deleteTitle')}
        message={t(isRepeating ? 'editor.deleteRepeatingMessage' : 'editor.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        onConfirm={() => runAction(confirmDeletion)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ group: { marginTop: spacing.xxl } }));
