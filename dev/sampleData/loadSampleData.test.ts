import { createTestApp } from '../../test/createTestApp';
import { loadSampleData } from './loadSampleData';

it('stores long titles at the limit of 200 characters', async () => {
  const app = await createTestApp();
  await loadSampleData(app, { size: 'longTitles' });
  const rows = await app.device.sqlDriver.execute('select distinct length(title) from tasks', []);
  expect(rows).toEqual([[200]]);
});

it('adds no task when the same sample is loaded again', async () => {
  const app = await createTestApp();
  const countTasks = () => app.device.sqlDriver.execute('select count(*) from tasks', []);
  await loadSampleData(app, { size: 'month' });
  const expectedCount = await countTasks();
  await loadSampleData(app, { size: 'month' });
  expect(await countTasks()).toEqual(expectedCount);
});
