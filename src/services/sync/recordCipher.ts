import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, randomBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import { z } from 'zod';
import type { WireRecord } from '../../api/createSyncClient';
import type { RecordTable } from '../../db/RecordTable';
import { listTablesOfType } from '../../db/repositories/syncQueueRepository';
import { syncedRecordSchema, type SyncedRecord, type SyncType } from '../../models/record';

const PAYLOAD_VERSION = 1;
const SCHEMA_VERSION = 1;
const NONCE_BYTE_COUNT = 24;
const CIPHERTEXT_OFFSET = 1 + NONCE_BYTE_COUNT;

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  kind: z.string(),
  data: z.looseObject({}).optional(),
});

export interface AccountKey {
  accountId: string;
  recordKey: Uint8Array;
}

export interface DecryptedRecord {
  recordTable: RecordTable;
  /** A tombstone has only the id and the timestamps. */
  record: SyncedRecord;
}

/** Binds a payload to its record, so that the server cannot move, re-date or delete it. */
function buildAssociatedData(
  { accountId }: AccountKey,
  type: SyncType,
  { id, updatedAt, deletedAt }: Omit<WireRecord, 'payload'>,
): Uint8Array {
  return utf8ToBytes(JSON.stringify([accountId, type, id, updatedAt, deletedAt]));
}

/** Returns the fields that sync, without the local and the derived columns. */
export function pickContent(recordTable: RecordTable, record: SyncedRecord): object {
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => name in recordTable.emptyContent),
  );
}

export function encryptRecord(
  key: AccountKey,
  recordTable: RecordTable,
  record: SyncedRecord,
): WireRecord {
  const metadata = {
    id: record.id,
    updatedAt: new Date(record.updatedAt).toISOString(),
    deletedAt: record.deletedAt === null ? null : new Date(record.deletedAt).toISOString(),
  };
  const plaintext = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    kind: recordTable.kind,
    data: record.deletedAt === null ? pickContent(recordTable, record) : undefined,
  });
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const associatedData = buildAssociatedData(key, recordTable.syncType, metadata);
  const cipher = xchacha20poly1305(key.recordKey, nonce, associatedData);
  const ciphertext = cipher.encrypt(utf8ToBytes(plaintext));
  const payload = base64.encode(concatBytes(Uint8Array.of(PAYLOAD_VERSION), nonce, ciphertext));
  return { ...metadata, payload };
}

function parseRecord(key: AccountKey, type: SyncType, wireRecord: WireRecord): DecryptedRecord {
  const payload = base64.decode(wireRecord.payload);
  if (payload[0] !== PAYLOAD_VERSION) {
    throw new Error(`unsupported payload version=${payload[0]}`);
  }
  const nonce = payload.slice(1, CIPHERTEXT_OFFSET);
  const associatedData = buildAssociatedData(key, type, wireRecord);
  const cipher = xchacha20poly1305(key.recordKey, nonce, associatedData);
  const plaintext = bytesToUtf8(cipher.decrypt(payload.subarray(CIPHERTEXT_OFFSET)));
  const { kind, data } = envelopeSchema.parse(JSON.parse(plaintext));
  const recordTable = listTablesOfType(type).find((candidate) => candidate.kind === kind);
  if (recordTable === undefined) {
    throw new Error(`type=${type} has no kind=${kind}`);
  }
  const metadata = {
    id: wireRecord.id,
    updatedAt: Date.parse(wireRecord.updatedAt),
    deletedAt: wireRecord.deletedAt === null ? null : Date.parse(wireRecord.deletedAt),
  };
  const schema = metadata.deletedAt === null ? recordTable.schema : syncedRecordSchema;
  return { recordTable, record: schema.parse({ ...data, ...metadata }) };
}

/** Returns null when the record fails to decrypt or to validate. */
export function decryptRecord(
  key: AccountKey,
  type: SyncType,
  wireRecord: WireRecord,
): DecryptedRecord | null {
  try {
    return parseRecord(key, type, wireRecord);
  } catch {
    return null;
  }
}
