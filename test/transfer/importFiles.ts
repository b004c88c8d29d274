import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { COLLECTION_TABLES, listRecordIds } from '../../src/db/repositories/transferRepository';
import { findRecords } from '../../src/db/repositories/recordRepository';
import { createI18n } from '../../src/i18n/createI18n';
import {
  COLLECTION_NAMES,
  createRecordSet,
  type RecordCounts,
  type RecordSet,
} from '../../src/models/backup/RecordSet';
import type { ImportContext, ParsedImport } from '../../src/models/imports/ParsedImport';
import { parseImportText } from '../../src/models/imports/parseImportText';
import type { SyncedRecord } from '../../src/models/record';
import type { ExportKind } from '../../src/services/backup/createBackupService';
import type { ImportPreview } from '../../src/services/imports/createImportService';
import { START_TIME } from '../builders';
import type { TestApp } from '../createTestApp';

const DEFAULT_CONTEXT: ImportContext = {
  fileName: 'Garden.csv',
  now: START_TIME,
  zone: createTimeZone('Europe/London'),
  t: createI18n().getFixedT(null, 'dataTransfer'),
  importedProjects: [],
};

export function parseText(text: string, context: Partial<ImportContext> = {}): ParsedImport {
  const steps = parseImportText(text, { ...DEFAULT_CONTEXT, ...context });
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done === true) {
      return step.value;
    }
  }
}

export async function previewFile(
  app: TestApp,
  content: string | Uint8Array,
  name = 'Garden.csv',
): Promise<ImportPreview> {
  app.device.fileAccess.queueFile({ name, content });
  const preview = await app.imports.previewFile();
  if (preview === null) {
    throw new Error(`file name=${name} was not picked`);
  }
  return preview;
}

export async function importFile(
  app: TestApp,
  content: string | Uint8Array,
  name?: string,
): Promise<RecordCounts> {
  return app.imports.importRecords(await previewFile(app, content, name));
}

export async function exportText(app: TestApp, kind: ExportKind): Promise<string> {
  await app.backup.exportFile(kind);
  return app.device.fileAccess.listSharedFiles().at(-1)?.text ?? '';
}

/** Returns every live record, oldest first, without its local columns. */
export async function readRecords({ database }: TestApp): Promise<RecordSet> {
  const records = createRecordSet();
  for (const name of COLLECTION_NAMES) {
    const table = COLLECTION_TABLES[name];
    const ids = await listRecordIds(database, name);
    const rows = new Map((await findRecords(database, table, ids)).map((row) => [row.id, row]));
    (records[name] as SyncedRecord[]) = ids.map((id) => table.schema.parse(rows.get(id)));
  }
  return records;
}
