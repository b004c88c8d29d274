import { EDITOR_OPTIONS, Stack } from '../../navigation/Stack';
import { CategoriesScreen } from './categories/CategoriesScreen';
import { TaskEditorScreen } from './editor/TaskEditorScreen';

export type TaskRoutes = {
  /** Without `taskId` it creates a task, in the category `categoryId`. */
  TaskEditor: { taskId?: string; categoryId?: string } | undefined;
  Categories: undefined;
};

export const taskScreens = (
  <Stack.Group>
    <Stack.Screen
      name="TaskEditor"
      component={TaskEditorScreen}
      options={EDITOR_OPTIONS}
      getId={({ params }) => params?.taskId}
    />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
  </Stack.Group>
);
