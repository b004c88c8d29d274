import { z } from 'zod';
import { checkRecordCount, ImportError } from '../imports/ImportError';
import {
  addRecord,
  createParsedImport,
  type ParsedImport,
  type Steps,
} from '../imports/ParsedImport';
import { COLLECTION_NAMES } from './RecordSet';

export const BACKUP_FORMAT = 'evenlark-backup';
/** Increase it when an older app would lose or misread a field, and keep reading the old versions. */
export const BACKUP_VERSION = 1;

/** What every version shares, so that a newer file is recognised and refused by name. */
export const backupEnvelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  records: z.unknown().optional(),
});

const collectionsSchema = z.partialRecord(z.enum(COLLECTION_NAMES), z.array(z.unknown()));

/** Reads a backup in any JSON layout, within the import limits. See also `backupLines`. */
export function* parseBackup(envelope: z.infer<typeof backupEnvelopeSchema>): Steps<ParsedImport> {
  if (envelope.version > BACKUP_VERSION) {
    throw new ImportError('newerBackup');
  }
  const collections = collectionsSchema.safeParse(envelope.records).data;
  if (collections === undefined) {
    throw new ImportError('damagedJson');
  }
  const totalCount = Object.values(collections).reduce((total, list) => total + list.length, 0);
  checkRecordCount(totalCount);

  const parsed = createParsedImport('backup');
  let readCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const [index, candidate] of (collections[name] ?? []).entries()) {
      addRecord(parsed, name, candidate, { itemNumber: index + 1 });
      readCount += 1;
      yield readCount / totalCount;
    }
  }
  return parsed;
}
