import { CATEGORY_COLORS, MAX_CATEGORY_NAME_LENGTH, type Category } from '../category';
import type { ParsedSchedule } from '../quickAdd/parseSchedulePhrase';
import { deriveId } from '../record';
import {
  EMPTY_TASK,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_TASK_NOTES_LENGTH,
  MAX_TASK_TITLE_LENGTH,
  type Priority,
  type Task,
} from '../task';
import { readCsvRows, type CsvHeader } from './csvTable';
import type { ImportWarning } from './ImportWarning';
import { splitText } from './importedText';
import { normalizeValue } from './normalizeValue';
import {
  addRecord,
  createParsedImport,
  getImportTimestamps,
  type ImportContext,
  type ParsedImport,
  type Steps,
} from './ParsedImport';
import { scaleSteps } from './steps';
import { buildTaskKeys, identifyProject } from './todoistIdentity';
import { buildOutline, parseNumberCell, TODOIST_COLUMNS, type TodoistItem } from './todoistOutline';
import { createScheduleParser, type ScheduleParser } from './todoistSchedule';

/** Indexed by `PRIORITY`, in which 1 is the highest and an empty cell reads as 0. */
const PRIORITIES_BY_NUMBER: Priority[] = ['none', 'high', 'medium', 'low', 'none'];
/** The extension, Todoist's project id and the number that a repeated download adds. */
const FILE_NAME_SUFFIX_PATTERN = /(?:\s*\[\w+\])?(?:\s*\(\d+\))?(?:\.(?:csv|tsv|txt))*$/i;
const ROWS_READ_FRACTION = 0.2;
const IDENTIFIED_FRACTION = 0.3;

type TaskContent = Pick<Task, 'title' | 'notes' | 'priority'> & Partial<ParsedSchedule>;

export function isTodoistHeader(columns: string[]): boolean {
  return columns.includes('type') && columns.includes('content');
}

function readPriority({ cells }: TodoistItem): Priority | undefined {
  return PRIORITIES_BY_NUMBER[parseNumberCell(normalizeValue(cells.priority).replace(/^p/i, ''))];
}

/** A checklist item has only a title, so a subtask with anything more becomes a task. */
function fitsChecklist(item: TodoistItem): boolean {
  const { content, description, date, deadline, duration, responsible } = item.cells;
  return (
    content.length <= MAX_TASK_TITLE_LENGTH &&
    description + date + deadline + duration + responsible === '' &&
    item.comments.length + item.subtasks.length === 0 &&
    readPriority(item) === 'none'
  );
}

/** Whatever has no field in a task is kept in its notes. */
function readContent(
  item: TodoistItem,
  parseSchedule: ScheduleParser,
  { t }: ImportContext,
  warnings: ImportWarning[],
): TaskContent {
  const { line, cells, parent } = item;
  const [title, titleRemainder] = splitText(
    cells.content.replace(/\s+/g, ' '),
    MAX_TASK_TITLE_LENGTH,
  );
  const phrase = cells.date || cells.deadline;
  const { schedule, code } =
    phrase === '' ? { schedule: null } : parseSchedule(phrase, cells.timezone);
  const priority = readPriority(item);

  if (titleRemainder !== '') {
    warnings.push({ code: 'longTitle', line, value: title });
  }
  if (parent !== undefined) {
    warnings.push({ code: 'detailedSubtask', line, value: title });
  }
  if (code !== undefined) {
    warnings.push({ code, line, value: code === 'unknownTimeZone' ? cells.timezone : phrase });
  }
  if (priority === undefined) {
    warnings.push({ code: 'unknownPriority', line, value: cells.priority });
  }

  const details = [
    ['parentTask', splitText(parent?.cells.content ?? '', MAX_TASK_TITLE_LENGTH)[0]],
    ['section', item.section],
    ['date', schedule === null ? cells.date : ''],
    ['deadline', cells.deadline],
    ['duration', cells.duration && `${cells.duration} ${cells.duration_unit}`.trim()],
    ['assignee', cells.responsible],
  ] as const;
  const detailText = details
    .filter(([, value]) => value !== '')
    .map(([label, value]) => t(`labels.${label}`, { value }))
    .join('\n');
  const notes = [titleRemainder, cells.description, ...item.comments, detailText]
    .filter(Boolean)
    .join('\n\n');
  return { title, notes, priority: priority ?? 'none', ...schedule };
}

function buildCategory(
  id: string,
  projectName: string,
  context: ImportContext,
  warnings: ImportWarning[],
): Category {
  const [name, remainder] = splitText(projectName, MAX_CATEGORY_NAME_LENGTH);
  if (remainder !== '') {
    warnings.push({ code: 'longCategoryName', value: projectName });
  }
  // The import service assigns the colour and the order, which depend on the stored categories.
  return {
    id,
    ...getImportTimestamps(context.now),
    name,
    color: CATEGORY_COLORS[0].hex,
    sortOrder: 0,
  };
}

export function* parseTodoistCsv(
  text: string,
  header: CsvHeader,
  context: ImportContext,
): Steps<ParsedImport> {
  const parsed = createParsedImport('todoist');
  const { warnings } = parsed;
  const rows = yield* scaleSteps(
    readCsvRows(text, header, TODOIST_COLUMNS, warnings),
    0,
    ROWS_READ_FRACTION,
  );
  const items = buildOutline(rows, warnings);
  const projectName =
    context.fileName.replace(FILE_NAME_SUFFIX_PATTERN, '').trim() ||
    context.t('sources.todoist.name');
  const taskKeys = buildTaskKeys(items);
  const project = yield* scaleSteps(
    identifyProject(projectName, taskKeys, context.importedProjects),
    ROWS_READ_FRACTION,
    IDENTIFIED_FRACTION,
  );
  const category = buildCategory(project.projectId, projectName, context, warnings);
  const parseSchedule = createScheduleParser(
    items.flatMap(({ cells }) => [cells.date, cells.deadline]),
    context,
  );
  const checklistItems = new Set<TodoistItem>();

  function addTask(item: TodoistItem, index: number): void {
    const subtasks = item.subtasks.filter(fitsChecklist).slice(0, MAX_CHECKLIST_ITEM_COUNT);
    const content = readContent(item, parseSchedule, context, warnings);
    if (content.notes.length > MAX_TASK_NOTES_LENGTH) {
      warnings.push({ code: 'notesTooLong', line: item.line, value: content.title });
      return;
    }
    const id = deriveId(`${category.id}/${taskKeys[index]}`);
    const task: Task = {
      ...EMPTY_TASK,
      ...getImportTimestamps(context.now),
      ...content,
      id,
      categoryId: category.id,
      checklist: subtasks.map(({ cells }, subtaskIndex) => ({
        id: deriveId(`${id}/${subtaskIndex}`),
        title: cells.content,
        isDone: false,
      })),
      // Task lists sort by creation time, which thus keeps the file's order.
      createdAt: context.now - items.length + index,
    };
    subtasks.forEach((subtask) => checklistItems.add(subtask));
    addRecord(parsed, 'tasks', task, { line: item.line });
  }

  for (const [index, item] of items.entries()) {
    if (!checklistItems.has(item)) {
      addTask(item, index);
    }
    yield IDENTIFIED_FRACTION + (1 - IDENTIFIED_FRACTION) * (index / items.length);
  }
  if (parsed.records.tasks.length > 0) {
    addRecord(parsed, 'categories', category, {});
    parsed.projects.push(project);
  }
  return parsed;
}
