import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** A local PostgreSQL that trusts the operating system's user, as Homebrew's does. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const user = encodeURIComponent(userInfo().username);
  return `postgres://${user}@127.0.0.1:5432/${databaseName}?sslmode=disable`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if ((error as { code?: string }).code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)}`,
    );
  }
}
