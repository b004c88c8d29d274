import { memoize } from 'lodash-es';
import { MAX_CHECK_IN_NOTE_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH, type CheckIn } from '../checkIn';
import { MAX_ENTRY_TITLE_LENGTH } from '../journalEntry';
import type { Mood } from '../mood';
import { deriveId } from '../record';
import { getTagKey, removeDuplicateTags } from '../tags';
import { toInstant, toLocalMoment, type LocalMoment, type WallTime } from '../time';
import { addJournalEntry } from './addJournalEntry';
import { readCsvRows, type CsvHeader, type CsvRow } from './csvTable';
import {
  findDateOrder,
  isAmbiguousDate,
  parseDateCell,
  parseTimeCell,
  type DateOrder,
  type DateReadings,
} from './dateCells';
import { ImportError } from './ImportError';
import { convertNoteToHtml, convertNoteToText } from './importedText';
import { normalizeValue } from './normalizeValue';
import {
  addRecord,
  createParsedImport,
  getImportTimestamps,
  type ImportContext,
  type ParsedImport,
  type Steps,
} from './ParsedImport';
import { buildContentKey, createKeyIndexer } from './recordKeys';
import { scaleSteps } from './steps';

const COLUMNS = {
  used: ['full_date', 'year', 'date', 'time', 'mood', 'activities', 'scales', 'note_title', 'note'],
  ignored: ['weekday'],
} as const;

type DaylioRow = CsvRow<(typeof COLUMNS.used)[number]>;

const DEFAULT_MOODS = new Map<string, Mood>([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);
const PROVISIONAL_MOOD: Mood = 3;
const ROWS_READ_FRACTION = 0.2;
const DATES_READ_FRACTION = 0.3;

export function isDaylioHeader(columns: string[]): boolean {
  return (
    ['full_date', 'weekday', 'mood', 'activities'].filter((name) => columns.includes(name))
      .length >= 2
  );
}

function checkColumns({ columns, line }: CsvHeader): void {
  const dateColumn =
    columns.includes('year') && !columns.includes('full_date') ? 'date' : 'full_date';
  const missingColumn = [dateColumn, 'time', 'mood'].find((name) => !columns.includes(name));
  if (missingColumn !== undefined) {
    throw new ImportError('missingColumn', { line, value: missingColumn });
  }
}

function getDateText({ cells }: DaylioRow): string {
  return cells.full_date || `${cells.date} ${cells.year}`.trim();
}

/** Throws when a date is ambiguous and no other row decides the order. */
function* readDateOrder(rows: DaylioRow[], parseDate: typeof parseDateCell): Steps<DateOrder> {
  const dates: DateReadings[] = [];
  for (const row of rows) {
    dates.push(parseDate(getDateText(row)));
    yield dates.length / rows.length;
  }
  const order = findDateOrder(dates);
  const ambiguousRow = rows[dates.findIndex(isAmbiguousDate)];
  if (order === null && ambiguousRow !== undefined) {
    throw new ImportError('ambiguousDates', {
      line: ambiguousRow.line,
      value: getDateText(ambiguousRow),
    });
  }
  return order ?? 'dayFirst';
}

function splitActivities(cell: string): { influences: string[]; extraActivities: string[] } {
  const activities = removeDuplicateTags(
    cell
      .split('|')
      .map((name) => name.trim())
      .filter(Boolean),
  );
  const influences = activities
    .filter((name) => name.length <= MAX_TAG_LENGTH)
    .slice(0, MAX_TAG_COUNT);
  return { influences, extraActivities: activities.filter((name) => !influences.includes(name)) };
}

/** The file has no ids. The key has no zone, so it is the same on every device. */
function buildRowKey({ cells }: DaylioRow, { date, minuteOfDay }: WallTime): string {
  const activities = cells.activities.split('|').map(getTagKey).sort().join('|');
  const content = [normalizeValue(cells.mood), activities, cells.note_title, cells.note];
  return `daylio/${date}/${minuteOfDay}/${buildContentKey(content)}`;
}

function addCheckIn(
  parsed: ParsedImport,
  { line, cells }: DaylioRow,
  { key, moment }: { key: string; moment: LocalMoment },
  { now, t }: ImportContext,
): void {
  const id = deriveId(key);
  const { influences, extraActivities } = splitActivities(cells.activities);
  const noteParts = [cells.note, cells.scales];
  if (extraActivities.length > 0) {
    const value = extraActivities.join(', ');
    noteParts.push(t('labels.activities', { value }));
    parsed.warnings.push({ code: 'extraActivities', line, value });
  }
  const body = noteParts.filter(Boolean).join('\n');
  const titledBody = [cells.note_title, body].filter(Boolean).join('\n');
  const note = convertNoteToText(titledBody);
  const isNoteLong = note.length > MAX_CHECK_IN_NOTE_LENGTH;
  if (isNoteLong) {
    const title = cells.note_title.length <= MAX_ENTRY_TITLE_LENGTH ? cells.note_title : '';
    const text = title === '' ? titledBody : body;
    parsed.warnings.push({ code: 'longNote', line, value: note });
    addJournalEntry(
      parsed,
      { key, title, text, convertToHtml: convertNoteToHtml, linkedCheckInIds: [id], moment, now },
      { line },
    );
  }
  const mood = DEFAULT_MOODS.get(getTagKey(normalizeValue(cells.mood)));
  if (mood === undefined) {
    parsed.unknownMoodNames.set(id, cells.mood);
  }
  const checkIn: CheckIn = {
    id,
    ...getImportTimestamps(now, moment.at),
    ...moment,
    mood: mood ?? PROVISIONAL_MOOD,
    feelings: [],
    influences,
    note: isNoteLong ? '' : note,
    origin: 'manual',
  };
  addRecord(parsed, 'checkIns', checkIn, { line });
}

export function* parseDaylioCsv(
  text: string,
  header: CsvHeader,
  context: ImportContext,
): Steps<ParsedImport> {
  checkColumns(header);
  const parsed = createParsedImport('daylio');
  const parseDate = memoize(parseDateCell);
  const rows = yield* scaleSteps(
    readCsvRows(text, header, COLUMNS, parsed.warnings),
    0,
    ROWS_READ_FRACTION,
  );
  const dateOrder = yield* scaleSteps(
    readDateOrder(rows, parseDate),
    ROWS_READ_FRACTION,
    DATES_READ_FRACTION,
  );
  const appendIndex = createKeyIndexer();

  // Daylio lists the newest row first.
  for (const [index, row] of rows.reverse().entries()) {
    const { line, cells } = row;
    const dates = parseDate(getDateText(row));
    const date = dates[dateOrder] ?? dates.dayFirst ?? dates.monthFirst;
    const minuteOfDay = parseTimeCell(cells.time);
    if (date === null) {
      parsed.warnings.push({ code: 'unreadableDate', line, value: getDateText(row) });
    } else if (minuteOfDay === null) {
      parsed.warnings.push({ code: 'unreadableTime', line, value: cells.time });
    } else if (cells.mood === '') {
      parsed.warnings.push({ code: 'missingMood', line });
    } else {
      const wallTime = { date, minuteOfDay };
      const moment = toLocalMoment(toInstant(wallTime, context.zone), context.zone);
      addCheckIn(parsed, row, { key: appendIndex(buildRowKey(row, wallTime)), moment }, context);
    }
    yield DATES_READ_FRACTION + (1 - DATES_READ_FRACTION) * (index / rows.length);
  }
  return parsed;
}
