import { open } from '@op-engineering/op-sqlite';
import { createSqlDriver } from './createSqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let database;

beforeEach(() => {
  database = {
    close: jest.fn(),
    executeSync: jest.fn(),
    executeRaw: jest.fn(async () => ({ rawRows: [[1, 'Call bank']], columnNames: ['n', 'title'] })),
  };
  open.mockReset().mockReturnValue(database);
});

test('opens the database once, in WAL mode, on the first statement', async () => {
  const driver = createSqlDriver();
  expect(open).not.toHaveBeenCalled();

  await Promise.all([driver.execute('SELECT 1', []), driver.execute('SELECT 2', [])]);

  expect(open.mock.calls).toEqual([[{ name: 'evenlark.db' }]]);
  expect(database.executeSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('keeps temporary tables and statement journals in memory', async () => {
  await createSqlDriver().execute('SELECT 1', []);

  expect(database.executeSync).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});

test('binds the parameters and returns rows as arrays', async () => {
  expect(await createSqlDriver().execute('SELECT ?', [1])).toEqual([[1, 'Call bank']]);
  expect(database.executeRaw).toHaveBeenCalledWith('SELECT ?', [1]);
});

test('rejects when the database fails to open, and retries on the next statement', async () => {
  database.executeSync.mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  const driver = createSqlDriver();

  await expect(driver.execute('SELECT 1', [])).rejects.toThrow('database is locked');

  expect(database.close).toHaveBeenCalledTimes(1);
  expect(await driver.execute('SELECT 1', [])).toHaveLength(1);
});
