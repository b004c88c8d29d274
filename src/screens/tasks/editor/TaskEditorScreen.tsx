import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import { EMPTY_TASK } from '../../../models/task';
import { toFormValues } from '../../../models/taskForm';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { TaskForm } from './TaskForm';

function StoredTaskEditor({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const { tasks, systemReminders } = useServices();
  const query = useDatabaseQuery({
    key: ['taskEditor', taskId],
    tables: [],
    read: async () => ({
      task: await tasks.getTask(taskId),
      isLinked: await systemReminders.isLinked(taskId),
    }),
  });

  if (query.data?.task) {
    return (
      <TaskForm
        taskId={taskId}
        initialValues={{ ...toFormValues(query.data.task), isLinked: query.data.isLinked }}
      />
    );
  }
  return (
    <ScrollScreen title={t('editor.editTitle')} onClose={() => navigation.goBack()}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="trash"
            title={t('editor.missing.title')}
            message={t('editor.missing.message')}
          >
            <Button
              variant="secondary"
              label={t('editor.missing.action')}
              onPress={() => navigation.replace('RecentlyDeleted')}
            />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}

export function TaskEditorScreen({ route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { taskId, categoryId = null } = route.params ?? {};
  if (taskId !== undefined) {
    return <StoredTaskEditor key={taskId} taskId={taskId} />;
  }
  return <TaskForm initialValues={{ ...toFormValues(EMPTY_TASK), categoryId, isLinked: false }} />;
}
