import Papa from 'papaparse';
import type { CheckIn } from '../checkIn';
import type { Recurrence } from '../recurrence';
import type { Task } from '../task';
import { MINUTE_MS, type Instant, type TimeZone } from '../time';

/** Papa Parse's default pattern misses a cell that has a line break, or spaces before the formula. */
const FORMULA_PATTERN = /^(?:\s*[=+\-@]|[\t\r])/;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

type Cell = string | number;

export const TASK_COLUMNS = [
  'title',
  'status',
  'category',
  'priority',
  'effort',
  'due',
  'reminder',
  'repeat',
  'completed',
  'created',
  'checklist',
  'notes',
];

export const CHECK_IN_COLUMNS = [
  'date',
  'time',
  'utc_offset_minutes',
  'mood',
  'mood_name',
  'feelings',
  'influences',
  'note',
];

export function formatCsvRows(rows: Cell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Without the BOM, Excel reads UTF-8 as a legacy code page. */
export function formatCsvHeader(columns: string[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([columns]);
}

/** Returns `YYYY-MM-DD HH:mm`, which spreadsheets read as a date in every locale. */
function formatDateTime(instant: Instant, utcOffset: number): string {
  return new Date(instant + utcOffset * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
}

function formatRecurrence({ frequency, interval, weekdays }: Recurrence): string {
  const days = weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(' ');
  return [frequency, interval > 1 && `interval ${interval}`, days].filter(Boolean).join(', ');
}

export function toTaskCells(task: Task, categoryName: string, zone: TimeZone): Cell[] {
  const formatInstant = (instant: Instant | null, utcOffset: number | null = null): string =>
    instant === null ? '' : formatDateTime(instant, utcOffset ?? zone.getUtcOffset(instant));
  return [
    task.title,
    task.status,
    categoryName,
    task.priority,
    task.effort,
    task.dueDate ?? formatInstant(task.dueAt),
    formatInstant(task.remindAt),
    task.recurrence === null ? '' : formatRecurrence(task.recurrence),
    formatInstant(task.completedAt, task.completedUtcOffset),
    formatInstant(task.createdAt),
    task.checklist.map((item) => `[${item.isDone ? 'x' : ' '}] ${item.title}`).join('\n'),
    task.notes,
  ];
}

export function toCheckInCells(checkIn: CheckIn, moodName: string): Cell[] {
  return [
    ...formatDateTime(checkIn.at, checkIn.utcOffset).split(' '),
    checkIn.utcOffset,
    checkIn.mood,
    moodName,
    checkIn.feelings.join(' | '),
    checkIn.influences.join(' | '),
    checkIn.note,
  ];
}
