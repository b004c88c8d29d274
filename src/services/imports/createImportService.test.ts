import { buildCategory } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { importFile, previewFile, readRecords } from '../../../test/transfer/importFiles';
import {
  buildDaylioCsv,
  buildTodoistCsv,
  generateDaylioCsv,
  generateDayOneJson,
  generateTodoistCsv,
} from '../../../test/transfer/sourceFiles';
import { categoryTable } from '../../db/tables/taskTables';
import { countRecords } from '../../models/backup/RecordSet';
import { DAY_MS } from '../../models/time';

it('previews counts and the date range, writes nothing and disposes of the file', async () => {
  const app = await createTestApp();
  expect(await previewFile(app, generateDaylioCsv(12))).toMatchObject({
    source: 'daylio',
    counts: { checkIns: 12 },
    dateRange: { startDate: '2026-12-29', endDate: '2026-12-31' },
  });
  expect(countRecords(await readRecords(app))).toBe(0);
  expect(app.device.fileAccess.getOpenFileCount()).toBe(0);
});

it('resolves with null when no file is picked', async () => {
  const app = await createTestApp();
  expect(await app.imports.previewFile()).toBeNull();
});

it('refuses a file over 100 MB and disposes of it', async () => {
  const app = await createTestApp();
  await expect(previewFile(app, new Uint8Array(100 * 1024 * 1024 + 1))).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(app.device.fileAccess.getOpenFileCount()).toBe(0);
});

it.each([
  ['Daylio', generateDaylioCsv(5)],
  ['Day One', generateDayOneJson(5)],
  ['Todoist', generateTodoistCsv(5)],
])('adds nothing from a %s file a second time', async (_source, text) => {
  const app = await createTestApp();
  await importFile(app, text);
  const records = await readRecords(app);
  app.device.clock.advance(DAY_MS);
  const preview = await previewFile(app, text);
  await app.imports.importRecords(preview);
  expect(preview.presentCount).toBe(5);
  expect(await readRecords(app)).toEqual(records);
});

it('keeps the edits and deletions made since the first import', async () => {
  const app = await createTestApp();
  await importFile(app, generateTodoistCsv(2));
  const [edited, deleted] = (await readRecords(app)).tasks;
  await app.tasks.updateTask(edited.id, { title: 'Renamed' });
  await app.tasks.deleteTask(deleted.id);
  const preview = await previewFile(app, generateTodoistCsv(2));
  await app.imports.importRecords(preview);
  expect(preview).toMatchObject({ presentCount: 1, deletedCount: 1 });
  expect((await readRecords(app)).tasks).toMatchObject([{ title: 'Renamed' }]);
});

it('skips the records that arrived after the preview', async () => {
  const app = await createTestApp();
  const preview = await previewFile(app, generateDaylioCsv(3));
  await importFile(app, generateDaylioCsv(2));
  expect(await app.imports.importRecords(preview)).toMatchObject({ checkIns: 1 });
});

it('puts a project into the stored category of its name', async () => {
  const app = await createTestApp();
  const category = buildCategory({ name: 'garden' });
  await app.insert(categoryTable, [category]);
  await importFile(app, buildTodoistCsv('task,Weed'));
  expect(await readRecords(app)).toMatchObject({
    categories: [category],
    tasks: [{ categoryId: category.id }],
  });
});

describe('unknown mood names', () => {
  const text = buildDaylioCsv(
    '2025-06-14,,,09:00,Müde,,,',
    '2025-06-13,,,09:00,müde,,,',
    '2025-06-12,,,09:00,rad,,,',
  );

  it('are listed once whatever their case, and get the mapped mood', async () => {
    const app = await createTestApp();
    const preview = await previewFile(app, text);
    await app.imports.importRecords(preview, { moodMapping: new Map([['müde', 2]]) });
    expect(preview.unknownMoods).toEqual([{ name: 'müde', checkInCount: 2 }]);
    expect((await readRecords(app)).checkIns.map(({ mood }) => mood)).toEqual([5, 2, 2]);
  });

  it('block the import until they are mapped', async () => {
    await expect(importFile(await createTestApp(), text)).rejects.toThrow('name=müde');
  });
});

it('stops reading when it is cancelled', async () => {
  const app = await createTestApp();
  const controller = new AbortController();
  app.device.fileAccess.queueFile({ name: 'moods.csv', content: generateDaylioCsv(500) });
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  await expect(app.imports.previewFile({ signal: controller.signal, onProgress })).rejects.toThrow(
    'aborted',
  );
  expect(app.device.fileAccess.getOpenFileCount()).toBe(0);
});

it('writes nothing when it is cancelled halfway', async () => {
  const app = await createTestApp();
  const preview = await previewFile(app, generateDaylioCsv(500));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  await expect(
    app.imports.importRecords(preview, { signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');
  expect(countRecords(await readRecords(app))).toBe(0);
});

it('writes nothing when the disk fills halfway, and succeeds on a retry', async () => {
  const app = await createTestApp();
  const preview = await previewFile(app, generateDaylioCsv(500));
  const onProgress = (fraction) => app.device.sqlDriver.setDiskFull(fraction > 0.5);
  await expect(app.imports.importRecords(preview, { onProgress })).rejects.toThrow();
  app.device.sqlDriver.setDiskFull(false);
  expect(await app.imports.importRecords(preview)).toMatchObject({ checkIns: 500 });
});
