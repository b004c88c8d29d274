import { chunk, keyBy } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { listCategories } from '../../db/repositories/categoryRepository';
import { findRecords } from '../../db/repositories/recordRepository';
import { COLLECTION_TABLES, listRecordIds } from '../../db/repositories/transferRepository';
import { createFormatter } from '../../i18n/createFormatter';
import {
  BACKUP_END,
  formatBackupStart,
  formatCollectionStart,
} from '../../models/backup/backupLines';
import {
  CHECK_IN_COLUMNS,
  formatCsvHeader,
  formatCsvRows,
  TASK_COLUMNS,
  toCheckInCells,
  toTaskCells,
} from '../../models/backup/csvExport';
import { formatEntryAsMarkdown } from '../../models/backup/markdownExport';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordSet,
} from '../../models/backup/RecordSet';
import { toWallTime } from '../../models/time';
import type { ServiceContext } from '../ServiceContext';

const RECORDS_PER_PAGE = 200;

type ExportStream = AsyncGenerator<string, void, void>;

/** Yields the live records in non-empty pages, oldest first. Only their ids are all in memory. */
async function* readPages<Name extends CollectionName>(
  reader: Reader,
  name: Name,
): AsyncGenerator<RecordSet[Name], void, void> {
  for (const ids of chunk(await listRecordIds(reader, name), RECORDS_PER_PAGE)) {
    const recordsById = keyBy(await findRecords(reader, COLLECTION_TABLES[name], ids), 'id');
    const records = ids.flatMap((id) => recordsById[id] ?? []);
    if (records.length > 0) {
      yield records as unknown as RecordSet[Name];
    }
  }
}

/** Avoids lodash's `pick`, which parses each field as a path and doubles the time of an export. */
function formatRecord(record: Record<string, unknown>, fields: string[]): string {
  return JSON.stringify(Object.fromEntries(fields.map((field) => [field, record[field]])));
}

/** Writes one record a line, which is the layout that `createBackupLineParser` reads. */
export async function* streamBackup({ database, device }: ServiceContext): ExportStream {
  yield formatBackupStart(device.clock.getTime());
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    const { emptyContent } = COLLECTION_TABLES[name];
    // Omits the local and derived columns without validating, so that no row can block a backup.
    const fields = ['id', 'updatedAt', 'deletedAt', ...Object.keys(emptyContent)];
    let separator = '\n';
    yield `${index === 0 ? '' : ','}\n${formatCollectionStart(name)}`;
    for await (const records of readPages(database, name)) {
      const lines = records.map((record) => formatRecord(record, fields));
      yield separator + lines.join(',\n');
      separator = ',\n';
    }
    yield '\n]';
  }
  yield `\n${BACKUP_END}\n`;
}

export async function* streamJournal({ database, device, i18n }: ServiceContext): ExportStream {
  const formatter = createFormatter(device.locale, i18n.t);
  yield `# ${i18n.t('dataTransfer:export.journal.name')}\n\n`;
  for await (const entries of readPages(database, 'journalEntries')) {
    const texts = entries.map((entry) => {
      const { date, minuteOfDay } = toWallTime(entry.writtenAt, entry.utcOffset);
      return formatEntryAsMarkdown(
        entry,
        `${formatter.formatLongDate(date)}, ${formatter.formatTime(minuteOfDay)}`,
      );
    });
    yield texts.join('');
  }
}

export async function* streamTasks({ database, device }: ServiceContext): ExportStream {
  const categoriesById = keyBy(await listCategories(database), 'id');
  yield formatCsvHeader(TASK_COLUMNS);
  for await (const tasks of readPages(database, 'tasks')) {
    const rows = tasks.map((task) =>
      toTaskCells(task, categoriesById[task.categoryId ?? '']?.name ?? '', device.clock),
    );
    yield formatCsvRows(rows);
  }
}

export async function* streamCheckIns({ database, i18n }: ServiceContext): ExportStream {
  yield formatCsvHeader(CHECK_IN_COLUMNS);
  for await (const checkIns of readPages(database, 'checkIns')) {
    const rows = checkIns.map((checkIn) =>
      toCheckInCells(checkIn, i18n.t(`moods.${checkIn.mood}`)),
    );
    yield formatCsvRows(rows);
  }
}
