import { zodResolver } from '@hookform/resolvers/zod';
import { isEmpty } from 'lodash-es';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToast } from '../../../components/useToast';
import { useAction, useExclusiveAction } from '../../../hooks/useAction';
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
  /** Saves a stored step's state at once, without the form's other changes. */
  toggleStep: (index: number) => void;
  closeEditor: () => void;
}

export function hasUnsavedChanges(initial: EditorValues, values: EditorValues): boolean {
  const changes = getTaskChanges(toFormValues(initial), toFormValues(values));
  return !isEmpty(changes) || values.isLinked !== initial.isLinked;
}

export function useTaskForm({ taskId, initialValues }: TaskFormOptions): TaskFormState {
  const { t } = useTranslation('tasks');
  const { tasks, systemReminders } = useServices();
  const { showToast } = useToast();
  const { runAction } = useExclusiveAction();
  const runConcurrentAction = useAction();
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
            // The field cannot take focus, so its message may be outside the viewport.
            showToast({ message: t('editor.reminderNotSaved'), tone: 'danger' });
          } else {
            setFailure(error instanceof TaskNotFoundError ? 'deleted' : 'storage');
          }
        }
      }),
    );
  }

  /** By id, because the user can insert and remove steps while a write is in progress. */
  function showStepState(id: string, { isDone }: { isDone: boolean }): void {
    const index = form.getValues('checklist').findIndex((item) => item.id === id);
    if (index >= 0) {
      form.setValue(`checklist.${index}.isDone`, isDone);
    }
  }

  async function toggleStep(index: number): Promise<void> {
    const { id, isDone: wasDone } = form.getValues(`checklist.${index}`);
    showStepState(id, { isDone: !wasDone });
    try {
      if (taskId !== undefined) {
        await tasks.setStepDone(taskId, { id, isDone: !wasDone });
      }
    } catch (error) {
      showStepState(id, { isDone: wasDone });
      throw error;
    }
  }

  return {
    form,
    failure,
    isFinished,
    saveTask: (followUp) => submitForm(taskId, followUp),
    saveAsNewTask: () => submitForm(undefined),
    toggleStep: (index) => runConcurrentAction(() => toggleStep(index)),
    closeEditor: () => setIsFinished(true),
  };
}
