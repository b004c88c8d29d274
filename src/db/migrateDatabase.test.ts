import { createMemorySqlDriver } from '../../dev/sqlite/createMemorySqlDriver';
import { DatabaseVersionError } from './DatabaseVersionError';
import { migrateDatabase } from './migrateDatabase';

const CREATE_NOTES = ['create table notes (text)', "insert into notes values ('first')"];
const ADD_NOTE = ["insert into notes values ('second')"];

async function createMigratedDriver(migrations) {
  const driver = await createMemorySqlDriver();
  await migrateDatabase(driver, migrations);
  return driver;
}

it('applies only the migrations that are pending', async () => {
  const driver = await createMigratedDriver([CREATE_NOTES]);

  await migrateDatabase(driver, [CREATE_NOTES, ADD_NOTE]);

  expect(await driver.execute('select text from notes', [])).toEqual([['first'], ['second']]);
});

it('leaves no part of a migration that fails', async () => {
  const driver = await createMigratedDriver([CREATE_NOTES]);

  await expect(migrateDatabase(driver, [CREATE_NOTES, [...ADD_NOTE, 'invalid']])).rejects.toThrow();

  expect(await driver.execute('select text from notes', [])).toEqual([['first']]);
});

it('refuses a database from a later release', async () => {
  const driver = await createMigratedDriver([CREATE_NOTES, ADD_NOTE]);

  await expect(migrateDatabase(driver, [CREATE_NOTES])).rejects.toThrow(DatabaseVersionError);
});
