import { ImportError, MAX_IMPORT_RECORD_COUNT } from '../imports/ImportError';
import { addRecord, createParsedImport, type ParsedImport } from '../imports/ParsedImport';
import type { Instant } from '../time';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFile';
import { COLLECTION_NAMES, type CollectionName } from './RecordSet';

// A backup is valid JSON with one record a line, so it is written and read without a size limit.
const START_PATTERN = new RegExp(
  `^\\s*\\{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":\\d+,"records":\\{\\r?\\n`,
);
export const BACKUP_END = '}}';

export function formatBackupStart(exportedAt: Instant): string {
  return `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":${exportedAt},"records":{`;
}

export function formatCollectionStart(name: CollectionName): string {
  return `"${name}":[`;
}

/** False for any other file, including a backup that another program has reformatted. */
export function hasBackupLayout(leadingText: string): boolean {
  return START_PATTERN.test(leadingText);
}

export interface BackupLineParser {
  /** Takes every line of a file for which `hasBackupLayout` is true, in order. */
  parseLine(text: string): void;
  /** Throws when the file is truncated. */
  getResult(): ParsedImport;
}

function parseRecordLine(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    // `addRecord` reports the line, and the other records are restored.
    return undefined;
  }
}

export function createBackupLineParser(): BackupLineParser {
  const parsed = createParsedImport('backup');
  let line = 0;
  let section: CollectionName | 'start' | 'records' | 'end' = 'start';

  function parseLine(text: string): void {
    const content = text.trim().replace(/,$/, '');
    line += 1;
    if (content === '') {
      return;
    }
    if (section === 'end' || parsed.warnings.length > MAX_IMPORT_RECORD_COUNT) {
      throw new ImportError('damagedJson');
    }
    if (section === 'start' || content === ']') {
      section = 'records';
    } else if (content === BACKUP_END) {
      section = 'end';
    } else if (section === 'records') {
      const name = COLLECTION_NAMES.find((other) => formatCollectionStart(other) === content);
      if (name === undefined) {
        throw new ImportError('damagedJson');
      }
      section = name;
    } else {
      addRecord(parsed, section, parseRecordLine(content), { line });
    }
  }

  return {
    parseLine,
    getResult() {
      if (section !== 'end') {
        throw new ImportError('damagedJson');
      }
      return parsed;
    },
  };
}
