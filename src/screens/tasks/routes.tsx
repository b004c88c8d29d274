import { Stack } from '../../navigation/Stack';

export type TaskRoutes = {
  /** Without `taskId` it creates a task. */
  TaskEditor: { taskId?: string } | undefined;
};

export const taskScreens = <Stack.Group>{null}</Stack.Group>;
