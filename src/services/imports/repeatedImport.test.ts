import { strToU8, zipSync } from 'fflate';
import { createTestApp } from '../../../test/createTestApp';
import { importFile, previewFile, readRecords } from '../../../test/transfer/importFiles';
import { buildDaylioCsv, buildTodoistCsv } from '../../../test/transfer/sourceFiles';

describe('Daylio', () => {
  const buildRow = (cells) => `2025-06-14,,,20:00,${cells}`;

  it.each(['bad,tea,,Walk', 'good,chess,,Walk', 'good,tea,,Swim', 'good,tea,Lake,Walk'])(
    'adds the row %s from another file, in the minute of an imported row',
    async (cells) => {
      const app = await createTestApp();
      await importFile(app, buildDaylioCsv(buildRow('good,tea,,Walk')));
      expect(await importFile(app, buildDaylioCsv(buildRow(cells)))).toMatchObject({ checkIns: 1 });
    },
  );

  it('adds only the new row when a later export inserts it below an imported one', async () => {
    const app = await createTestApp();
    await importFile(app, buildDaylioCsv(buildRow('good,,,Walk')));
    await importFile(app, buildDaylioCsv(buildRow('good,,,Walk'), buildRow('bad,,,Rain')));
    const { checkIns } = await readRecords(app);
    expect(checkIns.map(({ note }) => note).sort()).toEqual(['Rain', 'Walk']);
  });

  it('adds two identical rows, and neither from a renamed and respelled copy', async () => {
    const app = await createTestApp();
    const row = buildRow('good,tea | chess,,Walk');
    const respelledRow = '14/06/2025,,,8:00 PM,GOOD,Tea|Chess,,Walk';
    expect(await importFile(app, buildDaylioCsv(row, row))).toMatchObject({ checkIns: 2 });
    expect(
      await importFile(app, buildDaylioCsv(respelledRow, respelledRow), 'copy.csv'),
    ).toMatchObject({ checkIns: 0 });
  });
});

describe('Todoist', () => {
  const text = buildTodoistCsv('task,Weed', 'task,Weed', 'task,Sow,,,,,,9 Apr');

  it('adds nothing from a renamed and respelled copy', async () => {
    const app = await createTestApp();
    await importFile(app, text);
    expect(await previewFile(app, text.replace('9 Apr', '09-Apr'), 'export.csv')).toMatchObject({
      counts: { tasks: 0, categories: 0 },
      presentCount: 3,
    });
  });

  it('adds an equal task of another project', async () => {
    const app = await createTestApp();
    await importFile(app, text);
    expect(await importFile(app, buildTodoistCsv('task,Weed'), 'Allotment.csv')).toMatchObject({
      tasks: 1,
      categories: 1,
    });
  });

  it.each([
    ['description', ['task,Weed,By hand']],
    ['date', ['task,Weed,,,,,,9 May']],
    ['section', ['section,Beds', 'task,Weed']],
  ])('adds a task of a later export that differs in its %s', async (_name, rows) => {
    const app = await createTestApp();
    await importFile(app, text);
    expect(await importFile(app, buildTodoistCsv('task,Weed', ...rows))).toMatchObject({
      tasks: 1,
      categories: 0,
    });
  });

  it('adds two equal projects of one zip once each', async () => {
    const app = await createTestApp();
    const zip = zipSync({ 'Front.csv': strToU8(text), 'Back.csv': strToU8(text) });
    expect(await importFile(app, zip)).toMatchObject({ tasks: 6 });
    expect(await previewFile(app, zip)).toMatchObject({ presentCount: 6, warnings: [] });
  });
});
