import { createMemorySqlDriver } from '../../../dev/sqlite/createMemorySqlDriver';
import { createTestApp } from '../../../test/createTestApp';

it('reports a database from a later release', async () => {
  const sqlDriver = await createMemorySqlDriver();
  await sqlDriver.execute('pragma user_version = 999', []);

  const { startup } = await createTestApp({ sqlDriver });

  expect(startup.store.getState().status).toBe('databaseTooNew');
});

it('becomes ready when a retry can open the database', async () => {
  const memoryDriver = await createMemorySqlDriver();
  const execute = jest.fn(memoryDriver.execute).mockRejectedValueOnce(new Error('I/O error'));
  const { startup } = await createTestApp({ sqlDriver: { execute } });
  expect(startup.store.getState().status).toBe('failed');

  startup.retry();
  await startup.waitUntilSettled();

  expect(startup.store.getState().status).toBe('ready');
});
