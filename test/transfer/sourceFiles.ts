import { range } from 'lodash-es';
import { addDays } from '../../src/models/time';

export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
export const TODOIST_HEADER =
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,AUTHOR,RESPONSIBLE,DATE,DATE_LANG,TIMEZONE';

const MOOD_NAMES = ['rad', 'good', 'meh', 'good', 'bad', 'good', 'awful'];
const CHECK_INS_PER_DAY = 5;

export function buildDaylioCsv(...rows: string[]): string {
  return [DAYLIO_HEADER, ...rows].join('\n');
}

export function buildTodoistCsv(...rows: string[]): string {
  return [TODOIST_HEADER, ...rows].join('\n');
}

export function buildDayOneJson(entries: Record<string, unknown>[]): string {
  return JSON.stringify({
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({
      uuid: index.toString(16).toUpperCase().padStart(32, '0'),
      creationDate: '2025-06-14T08:15:00Z',
      timeZone: 'Europe/London',
      text: 'The tide was out\\.',
      ...entry,
    })),
  });
}

export function generateDaylioCsv(rowCount: number, lastDate = '2026-12-31'): string {
  const rows = range(rowCount).map((index) => {
    const date = addDays(lastDate, -Math.floor(index / CHECK_INS_PER_DAY));
    const time = `${21 - 3 * (index % CHECK_INS_PER_DAY)}:15`;
    return `${date},,,${time},${MOOD_NAMES[index % MOOD_NAMES.length]},"cycling | baking","","Loaf ${index}, still warm"`;
  });
  return `${DAYLIO_HEADER}\n${rows.join('\n')}`;
}

export function generateTodoistCsv(rowCount: number): string {
  const rows = range(rowCount).map((index) => {
    const date = index % 3 === 0 ? addDays('2027-01-01', index % 365) : '';
    return `task,Order seed tray ${index},"Deep cells, with lids",${1 + (index % 4)},1,,,${date},en,Europe/London`;
  });
  return `${TODOIST_HEADER}\n${rows.join('\n')}`;
}

export function generateDayOneJson(entryCount: number): string {
  const paragraph = 'The harbour was **quiet** and the ferry ran late\\. '.repeat(4);
  return buildDayOneJson(
    range(entryCount).map((index) => ({
      creationDate: `${addDays('2026-12-31', -Math.floor(index / 2))}T19:00:00Z`,
      text: `# Crossing ${index}\n\n${paragraph}\n\n- gulls\n- rain`,
      tags: ['travel'],
    })),
  );
}
