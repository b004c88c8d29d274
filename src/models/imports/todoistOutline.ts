import type { CsvRow } from './csvTable';
import type { ImportWarning } from './ImportWarning';
import { normalizeValue } from './normalizeValue';

export const TODOIST_COLUMNS = {
  used: [
    'type',
    'content',
    'description',
    'priority',
    'indent',
    'responsible',
    'date',
    'timezone',
    'duration',
    'duration_unit',
    'deadline',
  ],
  ignored: ['author', 'date_lang', 'deadline_lang', 'is_collapsed'],
} as const;

export type TodoistRow = CsvRow<(typeof TODOIST_COLUMNS.used)[number]>;

/** A task row with the rows around it that belong to it. */
export interface TodoistItem extends TodoistRow {
  section: string;
  comments: string[];
  /** The nearest task above that has a smaller indent. */
  parent: TodoistItem | undefined;
  subtasks: TodoistItem[];
}

/** Accepts `2.0` and `2,00`, which a spreadsheet can make of `2`. */
export function parseNumberCell(cell: string): number {
  return Number(normalizeValue(cell).replace(',', '.'));
}

/** Returns the tasks in file order, and adds to `warnings` the rows that belong to none. */
export function buildOutline(rows: TodoistRow[], warnings: ImportWarning[]): TodoistItem[] {
  const items: TodoistItem[] = [];
  const emptySections = new Set<TodoistRow>();
  let sectionRow: TodoistRow | undefined;
  let ancestors: { item: TodoistItem; indent: number }[] = [];
  let commentTarget: TodoistItem | undefined;

  function addTask(row: TodoistRow): TodoistItem {
    const indent = parseNumberCell(row.cells.indent) || 1;
    while ((ancestors.at(-1)?.indent ?? -Infinity) >= indent) {
      ancestors.pop();
    }
    const parent = ancestors.at(-1)?.item;
    const section = [sectionRow?.cells.content, sectionRow?.cells.description]
      .filter(Boolean)
      .join(': ');
    const item = { ...row, section, comments: [], parent, subtasks: [] };
    parent?.subtasks.push(item);
    ancestors.push({ item, indent });
    items.push(item);
    if (sectionRow !== undefined) {
      emptySections.delete(sectionRow);
    }
    return item;
  }

  for (const row of rows) {
    const { line, cells } = row;
    const type = normalizeValue(cells.type).toLowerCase();
    if (type === 'task' && cells.content === '') {
      warnings.push({ code: 'missingTitle', line, value: cells.description });
      commentTarget = undefined;
    } else if (type === 'task') {
      commentTarget = addTask(row);
    } else if (type === 'section') {
      sectionRow = row;
      emptySections.add(row);
      ancestors = [];
      commentTarget = undefined;
    } else if (type === 'note' && commentTarget !== undefined) {
      commentTarget.comments.push(cells.content);
    } else if (type !== 'meta') {
      warnings.push({
        code: type === 'note' ? 'orphanComment' : 'unknownRowType',
        line,
        value: cells.content,
      });
    }
  }
  emptySections.forEach(({ line, cells }) =>
    warnings.push({ code: 'emptySection', line, value: cells.content }),
  );
  return items;
}
