import { categorySchema, EMPTY_CATEGORY, type Category } from '../../models/category';
import { toSearchText } from '../../models/searchText';
import { EMPTY_TASK, taskSchema, type Task } from '../../models/task';
import { getTaskSortKey } from '../../models/taskList';
import type { RecordTable } from '../RecordTable';
import { categories, tasks } from '../schema/tasks';

export const categoryTable: RecordTable<Category> = {
  kind: 'category',
  syncType: 'tasks',
  table: categories,
  schema: categorySchema,
  emptyContent: EMPTY_CATEGORY,
};

export const taskTable: RecordTable<Task> = {
  kind: 'task',
  syncType: 'tasks',
  table: tasks,
  schema: taskSchema,
  emptyContent: EMPTY_TASK,
  deriveColumns: (task) => ({
    sortKey: getTaskSortKey(task),
    searchText: toSearchText(
      [task.title, task.notes, ...task.checklist.map((item) => item.title)].join('\n'),
    ),
  }),
};
