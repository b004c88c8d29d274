import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PriorityFlag } from '../../../components/task/PriorityFlag';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { PRIORITIES } from '../../../models/task';
import { LinkedEntries } from '../../journal/LinkedEntries';
import { EffortControl } from '../EffortControl';
import { SaveFailedBanner } from '../SaveFailedBanner';
import { CategoryField } from './CategoryField';
import { StoredTaskActions } from './StoredTaskActions';
import { TextFields } from './TextFields';
import { TimingFields } from './TimingFields';
import {
  hasUnsavedChanges,
  useTaskForm,
  type EditorForm,
  type TaskFormOptions,
} from './useTaskForm';

interface FormGuardProps extends Pick<TaskFormOptions, 'initialValues'> {
  form: EditorForm;
  isFinished: boolean;
}

/** Its own component, so that the first keystroke does not re-render the form. */
function FormGuard({ form, initialValues, isFinished }: FormGuardProps): ReactNode {
  const isChanged = useWatch({
    control: form.control,
    compute: (values) => hasUnsavedChanges(initialValues, values),
  });
  return <DiscardGuard hasUnsavedChanges={isChanged} isFinished={isFinished} />;
}

export function TaskForm(options: TaskFormOptions): ReactNode {
  const { taskId, initialValues } = options;
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useAppNavigation();
  const { tasks } = useServices();
  const { toggleTask, skipOccurrence } = useTaskActions();
  const { form, failure, isFinished, saveTask, saveAsNewTask, toggleStep, closeEditor } =
    useTaskForm(options);
  const { control } = form;
  // The form does not hold the status, so it always shows the stored one.
  const { data: storedTask = null } = useDatabaseQuery({
    key: ['task', taskId],
    tables: ['tasks'],
    read: async () => (taskId === undefined ? null : tasks.getTask(taskId)),
  });

  function toggleStoredTask(): void {
    if (storedTask?.status === 'done') {
      void toggleTask(storedTask);
    } else {
      // Saving first passes the edits on to the next occurrence.
      saveTask((task) => toggleTask({ ...task, status: 'open' }));
    }
  }

  return (
    <ScrollScreen
      title={taskId === undefined ? t('newTask') : t('editor.editTitle')}
      onClose={() => navigation.goBack()}
      footer={
        <>
          {failure === 'storage' && <SaveFailedBanner onRetry={() => saveTask()} />}
          {failure === 'deleted' && (
            <Banner
              tone="warning"
              message={t('editor.deletedMeanwhile')}
              action={{ label: t('editor.saveAsNew'), onPress: saveAsNewTask }}
            />
          )}
          <Button label={t('common:save')} onPress={() => saveTask()} />
        </>
      }
    >
      <TextFields
        form={form}
        isNewTask={taskId === undefined}
        storedTask={storedTask}
        onToggle={toggleStoredTask}
        onToggleStep={toggleStep}
      />
      <SectionLabel label={t('editor.when')} />
      <TimingFields form={form} />
      <SectionLabel label={t('editor.priority')} />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <SegmentedControl
            accessibilityLabel={t('editor.priority')}
            options={PRIORITIES.map((value) => ({
              value,
              label: t(`common:priorities.${value}`),
              leading: value === 'high' && <PriorityFlag priority={value} />,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SectionLabel label={t('editor.effort')} />
      <Controller
        control={control}
        name="effort"
        render={({ field }) => <EffortControl value={field.value} onChange={field.onChange} />}
      />
      <SectionLabel label={t('editor.category')} />
      <Controller
        control={control}
        name="categoryId"
        render={({ field }) => <CategoryField value={field.value} onChange={field.onChange} />}
      />
      {taskId !== undefined && <LinkedEntries targetId={taskId} />}
      {storedTask !== null && (
        <StoredTaskActions
          task={storedTask}
          form={form}
          onSkip={() => saveTask(skipOccurrence)}
          onDeleted={closeEditor}
        />
      )}
      <FormGuard form={form} initialValues={initialValues} isFinished={isFinished} />
    </ScrollScreen>
  );
}
