import type { SqlDriver } from '../device/SqlDriver';

/** Commits the statements of `work`, or rolls them back and rethrows its error. */
export async function runAtomically<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('begin immediate', []);
  try {
    const result = await work();
    await driver.execute('commit', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and that failure must not hide `error`.
    await driver.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}
