import { times } from 'lodash-es';
import {
  buildCategory,
  buildCheckIn,
  buildJournalEntry,
  buildTask,
  START_DATE,
  START_TIME,
} from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock, leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { findRows } from '../../db/repositories/recordRepository';
import { listTrashedIds } from '../../db/repositories/trashRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { planItemTable, planTable } from '../../db/tables/planTables';
import { RECORD_TABLES } from '../../db/tables/recordTables';
import { categoryTable, taskTable } from '../../db/tables/taskTables';
import { countRemainingDays, RETENTION_MS } from '../../models/deletedItem';
import { createId } from '../../models/record';

async function createAppWithDeletions(deletedAt = START_TIME) {
  const app = await createTestApp();
  const task = buildTask({ deletedAt });
  const entry = buildJournalEntry({ deletedAt });
  const tombstone = { updatedAt: deletedAt, deletedAt };
  await app.insert(taskTable, [task, buildTask({ title: 'Live' })]);
  await app.insert(categoryTable, [buildCategory({ deletedAt })]);
  await app.insert(checkInTable, [buildCheckIn({ deletedAt, note: 'Private' })]);
  await app.insert(journalEntryTable, [entry]);
  await app.insert(planTable, [
    { ...tombstone, id: createId(), date: START_DATE, source: 'ai', createdAt: deletedAt },
  ]);
  await app.insert(planItemTable, [
    {
      ...tombstone,
      id: createId(),
      planId: createId(),
      taskId: task.id,
      position: 0,
      reason: 'Due',
    },
  ]);
  return { app, task, entry };
}

async function listKinds(app) {
  return (await app.recentlyDeleted.listItems(null)).items.map((item) => item.kind).sort();
}

async function countTrashedRows(app) {
  const idsByTable = await Promise.all(
    RECORD_TABLES.map((table) => listTrashedIds(app.database, table, { maxCount: 1000 })),
  );
  return idsByTable.flat().length;
}

it('lists and restores every kind', async () => {
  const { app, task } = await createAppWithDeletions();
  expect(await listKinds(app)).toEqual(['category', 'checkIn', 'journalEntry', 'task']);
  for (const item of (await app.recentlyDeleted.listItems(null)).items) {
    expect(await app.recentlyDeleted.restoreItem(item)).toBe(true);
  }
  expect(await listKinds(app)).toEqual([]);
  expect((await app.tasks.getTask(task.id))?.title).toBe(task.title);
});

it('pages through items that were deleted at the same time', async () => {
  const app = await createTestApp();
  await app.insert(
    taskTable,
    times(30, () => buildTask({ deletedAt: START_TIME })),
  );
  await app.insert(
    checkInTable,
    times(30, () => buildCheckIn({ deletedAt: START_TIME })),
  );
  const firstPage = await app.recentlyDeleted.listItems(null);
  const secondPage = await app.recentlyDeleted.listItems(firstPage.nextCursor);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(60);
});

it('erases the content, and leaves the tombstone and its revision', async () => {
  const { app, task } = await createAppWithDeletions();
  const [{ updatedAt, deletedAt, localRevision }] = await findRows(app.database, taskTable, [
    task.id,
  ]);
  await app.recentlyDeleted.eraseItem({ kind: 'task', id: task.id });
  expect(await findRows(app.database, taskTable, [task.id])).toMatchObject([
    { title: '', searchText: expect.stringMatching(/^\s*$/), updatedAt, deletedAt, localRevision },
  ]);
});

it('erases more items than one batch holds', async () => {
  const app = await createTestApp();
  await app.insert(
    taskTable,
    times(250, () => buildTask({ deletedAt: START_TIME })),
  );
  await app.recentlyDeleted.eraseAllItems();
  expect(await countTrashedRows(app)).toBe(0);
});

describe('after 30 days', () => {
  it('still restores an item one millisecond earlier', async () => {
    const { app, task } = await createAppWithDeletions();
    leaveApp(app.device, RETENTION_MS - 1);
    expect(countRemainingDays({ trashedAt: START_TIME }, app.device.clock.getTime())).toBe(1);
    expect(await listKinds(app)).toHaveLength(4);
    expect(await app.recentlyDeleted.restoreItem({ kind: 'task', id: task.id })).toBe(true);
  });

  it('neither lists nor restores an item that awaits erasure', async () => {
    const { app, task } = await createAppWithDeletions();
    app.device.clock.advance(RETENTION_MS);
    expect(await listKinds(app)).toEqual([]);
    expect(await app.recentlyDeleted.restoreItem({ kind: 'task', id: task.id })).toBe(false);
  });

  it('erases every table on foreground, also while the journal is locked', async () => {
    const { app } = await createAppWithDeletions();
    await engageJournalLock(app);
    expect(await countTrashedRows(app)).toBe(RECORD_TABLES.length);
    leaveApp(app.device, RETENTION_MS);
    await waitUntil(async () => expect(await countTrashedRows(app)).toBe(0));
  });

  it('erases every table at launch', async () => {
    const { app } = await createAppWithDeletions(START_TIME - RETENTION_MS);
    const restartedApp = await app.restart();
    await waitUntil(async () => expect(await countTrashedRows(restartedApp)).toBe(0));
  });
});

describe('while the journal is locked', () => {
  it('lists no entry', async () => {
    const { app } = await createAppWithDeletions();
    await engageJournalLock(app);
    expect(await listKinds(app)).toEqual(['category', 'checkIn', 'task']);
  });

  it('neither restores nor erases an entry', async () => {
    const { app, entry } = await createAppWithDeletions();
    const item = { kind: 'journalEntry', id: entry.id };
    await engageJournalLock(app);
    await expect(app.recentlyDeleted.restoreItem(item)).rejects.toThrow('isJournalLocked');
    await expect(app.recentlyDeleted.eraseItem(item)).rejects.toThrow('isJournalLocked');
    await app.recentlyDeleted.eraseAllItems();
    await app.locks.unlockJournal();
    expect(await listKinds(app)).toEqual(['journalEntry']);
  });
});
