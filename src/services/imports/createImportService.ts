import { sortBy } from 'lodash-es';
import {
  listImportedProjects,
  saveImportedProjects,
} from '../../db/repositories/importedProjectRepository';
import type { PickedFile } from '../../device/FileAccess';
import { mapCollections, type RecordCounts } from '../../models/backup/RecordSet';
import {
  applyMoodMapping,
  findDateRange,
  listUnknownMoods,
  type DateRange,
  type MoodMapping,
  type UnknownMood,
} from '../../models/imports/importSummary';
import type { ParsedImport } from '../../models/imports/ParsedImport';
import type { ServiceContext } from '../ServiceContext';
import { parsePickedFile } from './parsePickedFile';
import {
  createCheckpoint,
  createProgressReporter,
  scaleCheckpoint,
  type ProgressOptions,
} from './progress';
import { selectNewRecords, type Selection } from './selectNewRecords';
import { writeRecords } from './writeRecords';

const PARSED_FRACTION = 0.9;

/** `records`, `counts`, `dateRange` and `unknownMoods` cover only what the import would add. */
export interface ImportPreview extends ParsedImport, Selection {
  fileName: string;
  counts: RecordCounts;
  dateRange: DateRange | null;
  unknownMoods: UnknownMood[];
}

export interface ImportService {
  /**
   * Asks for a file, reads it and writes nothing. Resolves with null when the user picks none, and
   * rejects with an ImportError when the file is refused. The first progress report follows the pick.
   */
  previewFile(options?: ProgressOptions): Promise<ImportPreview | null>;
  /** Adds all of `preview` or nothing. Every other database access waits until it ends. */
  importRecords(
    preview: ImportPreview,
    options?: ProgressOptions & { moodMapping?: MoodMapping },
  ): Promise<RecordCounts>;
}

export function createImportService({ database, device, i18n }: ServiceContext): ImportService {
  const { clock, fileAccess } = device;

  async function buildPreview(file: PickedFile, options: ProgressOptions): Promise<ImportPreview> {
    const checkpoint = createCheckpoint(clock, options);
    await checkpoint(0);
    const t = i18n.getFixedT(null, 'dataTransfer');
    const importedProjects = await listImportedProjects(database);
    const parsed = await parsePickedFile(file, {
      context: { fileName: file.name, now: clock.getTime(), zone: clock, t, importedProjects },
      decodeText: fileAccess.decodeText,
      checkpoint: scaleCheckpoint(checkpoint, 0, PARSED_FRACTION),
    });
    const reportProgress = createProgressReporter(options);
    const selection = await selectNewRecords(database, parsed, (fraction) =>
      reportProgress(PARSED_FRACTION + fraction * (1 - PARSED_FRACTION)),
    );
    const { records } = selection;
    return {
      ...parsed,
      ...selection,
      fileName: file.name,
      warnings: sortBy(parsed.warnings, ['fileName', 'line']),
      counts: mapCollections((name) => records[name].length),
      dateRange: findDateRange(records, clock),
      unknownMoods: listUnknownMoods({ ...parsed, records }),
    };
  }

  return {
    async previewFile(options = {}) {
      const file = await fileAccess.pickFile();
      return file && buildPreview(file, options).finally(() => file.dispose());
    },
    async importRecords(preview, { moodMapping = new Map(), ...options } = {}) {
      const records = applyMoodMapping(preview, moodMapping);
      return database.runTransaction(async (transaction) => {
        await saveImportedProjects(transaction, preview.projects);
        return writeRecords(
          transaction,
          { source: preview.source, records },
          createProgressReporter(options),
        );
      });
    },
  };
}
