import { journalEntryTable } from '../../src/db/tables/journalEntryTable';
import { HOUR_MS } from '../../src/models/time';
import { buildJournalEntry } from '../builders';
import { exportText, importFile, readRecords } from '../transfer/importFiles';
import { buildDayOneJson, generateTodoistCsv } from '../transfer/sourceFiles';
import { syncInOrder } from './createSyncNetwork';
import { deleteRecord, saveDrafts } from './records';
import { setUpSyncServer } from './setUpSyncServer';

const createNetwork = setUpSyncServer();

async function exportAndDeleteEntry(device) {
  const [entry] = await saveDrafts(device, journalEntryTable, buildJournalEntry());
  await device.sync.syncNow();
  const backup = await exportText(device, 'backup');
  device.device.clock.advance(HOUR_MS);
  await deleteRecord(device, journalEntryTable, entry.id);
  await device.sync.syncNow();
  return { entry, backup };
}

it('brings a deleted entry back on both devices after a restore', async () => {
  const network = createNetwork();
  const [a, b] = [await network.addDevice(), await network.addDevice()];
  const { entry, backup } = await exportAndDeleteEntry(a);
  await syncInOrder(b);
  expect((await readRecords(b)).journalEntries).toEqual([]);

  await importFile(a, backup);
  await syncInOrder(a, b);

  for (const device of [a, b]) {
    expect((await readRecords(device)).journalEntries).toMatchObject([
      { id: entry.id, body: entry.body },
    ]);
  }
});

it('keeps an entry restored on a new device that later pulls its older tombstone', async () => {
  const network = createNetwork();
  const a = await network.addDevice();
  const { entry, backup } = await exportAndDeleteEntry(a);
  const b = await network.addDevice({ toggles: {} });
  b.device.clock.advance(2 * HOUR_MS);

  await importFile(b, backup);
  await b.sync.setToggles({ journal: true });
  await syncInOrder(b, b, a);

  for (const device of [a, b]) {
    expect((await readRecords(device)).journalEntries).toMatchObject([{ id: entry.id }]);
  }
});

it('applies a tombstone that is newer than the restore', async () => {
  const network = createNetwork();
  const a = await network.addDevice();
  const { backup } = await exportAndDeleteEntry(a);
  const b = await network.addDevice({ toggles: {} });

  await importFile(b, backup);
  await b.sync.setToggles({ journal: true });
  await syncInOrder(b, a);

  for (const device of [a, b]) {
    expect((await readRecords(device)).journalEntries).toEqual([]);
  }
});

it('lets edits and deletions win over a later import of the same files on a second device', async () => {
  const network = createNetwork();
  const a = await network.addDevice();
  const b = await network.addDevice({ toggles: {} });
  const files = [
    generateTodoistCsv(3),
    buildDayOneJson([{ creationDate: '1951-03-01T10:00:00Z' }]),
  ];
  for (const file of files) {
    await importFile(a, file);
  }
  const [edited, deleted] = (await readRecords(a)).tasks;
  await a.tasks.updateTask(edited.id, { title: 'Renamed' });
  await a.tasks.deleteTask(deleted.id);
  await syncInOrder(a);
  const expectedRecords = await readRecords(a);

  b.device.clock.advance(HOUR_MS);
  for (const file of files) {
    await importFile(b, file);
  }
  await b.sync.setToggles({ tasks: true, journal: true });
  await syncInOrder(b, a);

  expect(await readRecords(a)).toEqual(expectedRecords);
  expect(await readRecords(b)).toEqual(expectedRecords);
});
