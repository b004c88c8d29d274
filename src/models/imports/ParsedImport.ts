import type { TFunction } from 'i18next';
import { clamp } from 'lodash-es';
import type { ZodType } from 'zod';
import {
  COLLECTION_SCHEMAS,
  createRecordSet,
  type CollectionName,
  type RecordSet,
} from '../backup/RecordSet';
import type { SyncedRecord } from '../record';
import type { Instant, TimeZone } from '../time';
import type { ImportWarning } from './ImportWarning';

export type ImportSource = 'backup' | 'daylio' | 'dayOne' | 'todoist';

/** A Todoist project, with a hash of the tasks that one export of it contained. */
export interface ImportedProject {
  projectId: string;
  fingerprint: string;
}

export interface ImportContext {
  fileName: string;
  now: Instant;
  /** Applies to the times that name no zone. */
  zone: TimeZone;
  /** Translates the labels that an importer adds to the user's text. */
  t: TFunction<'dataTransfer'>;
  importedProjects: ImportedProject[];
}

export interface ParsedImport {
  source: ImportSource;
  records: RecordSet;
  warnings: ImportWarning[];
  omittedMediaCount: number;
  /** By check-in id. The `mood` of these check-ins is provisional until the user maps the name. */
  unknownMoodNames: Map<string, string>;
  projects: ImportedProject[];
}

/** A pure computation that yields its completed fraction, so that its caller can pause or stop it. */
export type Steps<Result> = Generator<number, Result, void>;

export function createParsedImport(source: ImportSource): ParsedImport {
  return {
    source,
    records: createRecordSet(),
    warnings: [],
    omittedMediaCount: 0,
    unknownMoodNames: new Map(),
    projects: [],
  };
}

const EARLIEST_IMPORT_TIME = Date.UTC(2010, 0, 1);

/**
 * Dates an imported record by its own time instead of `now`. An import on a second device then
 * loses, in sync, to every edit and deletion that the user has made on the first.
 */
export function getImportTimestamps(
  now: Instant,
  recordTime: Instant = EARLIEST_IMPORT_TIME,
): Omit<SyncedRecord, 'id'> {
  return { updatedAt: clamp(recordTime, EARLIEST_IMPORT_TIME, now), deletedAt: null };
}

/** Adds `candidate` if it is valid, and otherwise a warning that names its first invalid field. */
export function addRecord(
  parsed: ParsedImport,
  name: CollectionName,
  candidate: unknown,
  position: Pick<ImportWarning, 'line' | 'itemNumber'>,
  schema: ZodType<SyncedRecord> = COLLECTION_SCHEMAS[name],
): void {
  const { data, error } = schema.safeParse(candidate);
  if (data?.deletedAt === null) {
    (parsed.records[name] as SyncedRecord[]).push(data);
    return;
  }
  const value = [name, ...(error?.issues[0]?.path ?? ['deletedAt'])].join('.');
  parsed.warnings.push({ code: 'invalidRecord', ...position, value });
}
