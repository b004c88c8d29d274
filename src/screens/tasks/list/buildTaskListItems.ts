import { groupBy } from 'lodash-es';
import { getRowPosition, type RowPosition } from '../../../components/GroupedRow';
import type { Task } from '../../../models/task';
import { getTaskSection, type TaskSection } from '../../../models/taskList';
import type { Instant, TimeZone } from '../../../models/time';

export type TaskListItem =
  | { type: 'header'; key: TaskSection }
  | { type: 'task'; key: string; task: Task; position: RowPosition };

const SECTION_ORDER: TaskSection[] = ['overdue', 'today', 'upcoming', 'noDate', 'done'];

export function buildTaskListItems(tasks: Task[], now: Instant, zone: TimeZone): TaskListItem[] {
  const tasksBySection = groupBy(tasks, (task) => getTaskSection(task, now, zone));
  return SECTION_ORDER.flatMap((section): TaskListItem[] => {
    const sectionTasks = tasksBySection[section];
    if (sectionTasks === undefined) {
      return [];
    }
    return [
      { type: 'header', key: section },
      ...sectionTasks.map((task, index) => ({
        type: 'task' as const,
        key: task.id,
        task,
        position: getRowPosition(index, sectionTasks.length),
      })),
    ];
  });
}
