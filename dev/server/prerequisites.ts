import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { createDatabaseIfMissing } from './database';

export const LOCAL_REDIS_URL = 'redis://127.0.0.1:6379';

const DEFAULT_REDIS_PORT = 6379;
const CONNECT_TIMEOUT_MS = 5000;

/** Each check resolves to a message that says what to do, or to null if the prerequisite is met. */
export async function checkGo(): Promise<string | null> {
  try {
    await promisify(execFile)('go', ['version']);
    return null;
  } catch {
    return 'Go was not found. Install Go 1.26 or later and add it to PATH.';
  }
}

/** Also creates the database if it is missing. */
export async function checkPostgres(databaseUrl: string, variable: string): Promise<string | null> {
  try {
    await createDatabaseIfMissing(databaseUrl);
    return null;
  } catch (error) {
    return `PostgreSQL is not usable (${describeError(error)}). Start it, or set ${variable} to postgres://user:password@host:port/database.`;
  }
}

export async function checkRedis(redisUrl: string, variable: string): Promise<string | null> {
  try {
    const url = new URL(redisUrl);
    const socket =
      url.protocol === 'unix:'
        ? connect(url.pathname)
        : connect(Number(url.port || DEFAULT_REDIS_PORT), url.hostname.replace(/^\[|\]$/g, ''));
    socket.setTimeout(CONNECT_TIMEOUT_MS, () => socket.destroy(new Error('connection timed out')));
    await once(socket, 'connect');
    socket.destroy();
    return null;
  } catch (error) {
    return `Redis is not reachable (${describeError(error)}). Start Redis 6.2 or later, or set ${variable} to redis://host:port.`;
  }
}

export function describeError(error: unknown): string {
  // A refused connection to a name with several addresses has a code but no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return message || (code ?? String(error));
}
