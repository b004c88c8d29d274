import { range } from 'lodash-es';
import { buildJournalEntry, buildTask, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { exportText, previewFile } from '../../../test/transfer/importFiles';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { formatBackupStart } from '../../models/backup/backupLines';
import { MAX_IMPORT_RECORD_COUNT } from '../../models/imports/ImportError';

function buildBackup(name, lines) {
  return `${formatBackupStart(START_TIME)}\n"${name}":[\n${lines.join(',\n')}\n]\n}}\n`;
}

it('reads a backup over 100 MB', async () => {
  const padding = ' '.repeat(200 * 1024);
  const lines = range(520).map(() => JSON.stringify(buildTask()) + padding);
  const { counts } = await previewFile(await createTestApp(), buildBackup('tasks', lines));
  expect(counts.tasks).toBe(520);
}, 60_000);

it('reads a backup over 200,000 records', async () => {
  const lines = range(MAX_IMPORT_RECORD_COUNT + 1).map((index) => {
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    return `{"id":"${id}","updatedAt":1,"deletedAt":null,"name":"A","color":"#4C7FC0","sortOrder":0}`;
  });
  const { counts } = await previewFile(await createTestApp(), buildBackup('categories', lines));
  expect(counts.categories).toBe(lines.length);
}, 60_000);

it('reads multi-byte records that are longer than one chunk', async () => {
  const source = await createTestApp();
  const body = `<p>${'雨🌧'.repeat(60_000)}</p>`;
  await source.insert(journalEntryTable, [
    buildJournalEntry({ body }),
    buildJournalEntry({ body }),
  ]);
  const { records } = await previewFile(await createTestApp(), await exportText(source, 'backup'));
  expect(records.journalEntries.map((entry) => entry.body === body)).toEqual([true, true]);
});

it.each([
  ['a BOM and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['another JSON layout', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('reads a backup that was saved with %s', async (_name, transformText) => {
  const task = buildTask();
  const text = transformText(buildBackup('tasks', [JSON.stringify(task)]));
  expect(await previewFile(await createTestApp(), text)).toMatchObject({
    records: { tasks: [task] },
    warnings: [],
  });
});

it('reports a damaged line, and reads the other records', async () => {
  const text = buildBackup('tasks', ['{"id":"0b0c', JSON.stringify(buildTask())]);
  expect(await previewFile(await createTestApp(), text)).toMatchObject({
    counts: { tasks: 1 },
    warnings: [{ code: 'invalidRecord', line: 3 }],
  });
});

it.each([
  ['is truncated', buildBackup('tasks', [JSON.stringify(buildTask())]).slice(0, -20)],
  ['has an unknown collection', buildBackup('habits', [])],
  ['continues after its end', buildBackup('tasks', []).repeat(2)],
])('refuses a backup that %s', async (_name, text) => {
  await expect(previewFile(await createTestApp(), text)).rejects.toMatchObject({
    reason: 'damagedJson',
  });
});
