import { createMemorySqlDriver } from './createMemorySqlDriver';

async function createDriverWithTable() {
  const driver = await createMemorySqlDriver();
  await driver.execute('CREATE TABLE item (id TEXT PRIMARY KEY, amount)', []);
  return driver;
}

it('returns bound values as rows in column order', async () => {
  const driver = await createMemorySqlDriver();
  const values = ['naïve 日本 🙂', 1_800_000_000_000, 0.5, null];

  expect(await driver.execute('SELECT ?, ?, ?, ?', values)).toEqual([values]);
});

it('opens a separate database for each driver', async () => {
  await createDriverWithTable();
  const otherDriver = await createMemorySqlDriver();

  await expect(otherDriver.execute('SELECT * FROM item', [])).rejects.toThrow('no such table');
});

it('reuses a cached statement after a constraint violation', async () => {
  const driver = await createDriverWithTable();
  const insertSql = 'INSERT INTO item VALUES (?, ?)';
  await driver.execute(insertSql, ['a', 1]);
  await expect(driver.execute(insertSql, ['a', 2])).rejects.toThrow('UNIQUE');

  await driver.execute(insertSql, ['b', 3]);

  expect(await driver.execute('SELECT sum(amount) FROM item', [])).toEqual([[4]]);
});

it('prepares a statement again after its eviction from the cache', async () => {
  const driver = await createMemorySqlDriver();
  for (let index = 0; index < 500; index += 1) {
    await driver.execute(`SELECT ${index}`, []);
  }

  expect(await driver.execute('SELECT 0', [])).toEqual([[0]]);
});
