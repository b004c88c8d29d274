import type { SqlDriver } from '../device/SqlDriver';
import { DatabaseVersionError } from './DatabaseVersionError';
import { runAtomically } from './runAtomically';

/** The statements of one migration. Its version is its index plus one. */
export type Migration = readonly string[];

export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly Migration[],
): Promise<void> {
  const [versionRow] = await driver.execute('pragma user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await runAtomically(driver, async () => {
      for (const statement of statements) {
        await driver.execute(statement, []);
      }
      await driver.execute(`pragma user_version = ${storedVersion + offset + 1}`, []);
    });
  }
}
