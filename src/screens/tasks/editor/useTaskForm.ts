import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToast } from '../../../components/useToast';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { createId } from '../../../models/record';
import type { Task } from '../../../models/task';
import { getTaskChanges, taskFormSchema, toFormValues } from '../../../models/taskForm';
import { PastReminderError, TaskNotFoundError } from '../../../services/tasks/taskErrors';

const editorSchema = taskFormSchema.extend({ isLinked: z.boolean() });

export type EditorValues = z.infer<typeof editorSchema>;
export type EditorForm = UseFormReturn<EditorValues>;

export interface TaskFormOptions {
  /** Without it the form creates a task. */
  taskId?: string;
  initialValues: EditorValues;
}

interface TaskFormState {
  form: EditorForm;
  failure: 'storage' | 'deleted' | null;
  isFinished: boolean;
  /** Saves, then runs `followUp`, and closes the editor unless that resolves to false. */
  saveTask: (followUp?: (task: Task) => Promise<boolean>) => void;
  saveAsNewTask: () => void;
  closeEditor: () => void;
}

export function useTaskForm({ taskId, initialValues }: TaskFormOptions): TaskFormState {
  const { t } = useTranslation('tasks');
  const { tasks, systemReminders } = useServices();
  const { showToast } = useToast();
  const { runAction } = useExclusiveAction();
  // Fixed for the form's lifetime, so that saving twice cannot create two tasks.
  const [newTaskId] = useState(createId);
  const [failure, setFailure] = useState<TaskFormState['failure']>(null);
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm<EditorValues>({
    defaultValues: initialValues,
    resolver: zodResolver(editorSchema),
  });

  async function writeTask(
    id: string | undefined,
    { isLinked, ...values }: EditorValues,
  ): Promise<Task> {
    const task =
      id === undefined
        ? await tasks.createTask({ ...values, id: newTaskId })
        : await tasks.updateTask(id, getTaskChanges(toFormValues(initialValues), values));
    const wasLinked = id !== undefined && initialValues.isLinked;
    if (isLinked !== wasLinked) {
      await systemReminders
        .setLinked(task.id, { isLinked })
        .catch(() => showToast({ message: t('editor.linkFailed'), tone: 'danger' }));
    }
    return task;
  }

  function submitForm(id: string | undefined, followUp?: (task: Task) => Promise<boolean>): void {
    runAction(
      form.handleSubmit(async (values) => {
        setFailure(null);
        try {
          const task = await writeTask(id, values);
          setIsFinished((await followUp?.(task)) ?? true);
        } catch (error) {
          if (error instanceof PastReminderError) {
            form.setError('remindAt', { type: 'past' });
          } else {
            setFailure(error instanceof TaskNotFoundError ? 'deleted' : 'storage');
          }
        }
      }),
    );
  }

  return {
    form,
    failure,
    isFinished,
    saveTask: (followUp) => submitForm(taskId, followUp),
    saveAsNewTask: () => submitForm(undefined),
    closeEditor: () => setIsFinished(true),
  };
}
