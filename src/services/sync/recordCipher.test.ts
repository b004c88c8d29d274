import { buildJournalEntry, buildTask, START_TIME } from '../../../test/builders';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { createId } from '../../models/record';
import { createRecoveryKey } from '../../models/recoveryKey';
import { decryptRecord, encryptRecord } from './recordCipher';

const key = { accountId: createId(), recordKey: createRecoveryKey().recordKey };
const task = buildTask({ title: '明天去银行 🏦', notes: 'A lone surrogate: \ud83c' });

it('returns the record without its local columns', () => {
  const encrypted = encryptRecord(key, taskTable, { ...task, localRevision: 7, searchText: 'x' });

  expect(decryptRecord(key, 'tasks', encrypted)).toEqual({ recordTable: taskTable, record: task });
});

it('uses a new nonce for each payload', () => {
  expect(encryptRecord(key, taskTable, task)).not.toEqual(encryptRecord(key, taskTable, task));
});

it('puts no content in a tombstone', () => {
  const tombstone = { ...task, notes: 'x'.repeat(5000), deletedAt: START_TIME };

  expect(encryptRecord(key, taskTable, tombstone).payload.length).toBeLessThan(120);
});

it.each([
  { id: createId() },
  { updatedAt: '2030-01-01T00:00:00.000Z' },
  { deletedAt: '2027-01-11T09:00:00.000Z' },
  { payload: 'not base64' },
])('rejects a record with %j', (change) => {
  const encrypted = { ...encryptRecord(key, taskTable, task), ...change };

  expect(decryptRecord(key, 'tasks', encrypted)).toBeNull();
});

it('rejects a record of another account or type', () => {
  const encrypted = encryptRecord(key, taskTable, task);

  expect(decryptRecord({ ...key, accountId: createId() }, 'tasks', encrypted)).toBeNull();
  expect(decryptRecord(key, 'plan', encrypted)).toBeNull();
});

it('rejects content that the schema does not allow', () => {
  const encrypted = encryptRecord(key, taskTable, { ...task, priority: 'urgent' });

  expect(decryptRecord(key, 'tasks', encrypted)).toBeNull();
});

it('passes a journal body through the HTML allowlist', () => {
  const entry = buildJournalEntry({ body: '<p onclick="x()">Hi<script>x()</script></p>' });

  const { record } = decryptRecord(key, 'journal', encryptRecord(key, journalEntryTable, entry));

  expect(record.body).toBe('<p>Hi</p>');
});
