const MAX_IMPORT_MEGABYTE_COUNT = 100;
const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_IMPORT_RECORD_COUNT = 200_000;
export const MAX_UNKNOWN_MOOD_COUNT = 100;

export type ImportErrorReason =
  | 'ambiguousDates'
  | 'damagedArchive'
  | 'damagedJson'
  | 'duplicateColumn'
  | 'emptyFile'
  | 'encryptedArchive'
  | 'missingColumn'
  | 'newerBackup'
  | 'notUtf8'
  | 'tooLarge'
  | 'tooManyMoods'
  | 'tooManyRecords'
  | 'unknownFormat';

export interface ImportErrorDetails {
  line?: number;
  value?: string;
  limit?: number;
}

/** Rejects a whole file. A fault in one row is an `ImportWarning` instead. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    readonly details: ImportErrorDetails = {},
  ) {
    super(`Cannot import the file: reason=${reason}, details=${JSON.stringify(details)}`);
  }
}

export function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError('tooLarge', { limit: MAX_IMPORT_MEGABYTE_COUNT });
  }
}

export function checkRecordCount(recordCount: number): void {
  if (recordCount > MAX_IMPORT_RECORD_COUNT) {
    throw new ImportError('tooManyRecords', { limit: MAX_IMPORT_RECORD_COUNT });
  }
}
