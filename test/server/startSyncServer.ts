import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { escapeIdentifier } from 'pg';
import { getLocalDatabaseUrl, queryDatabase, replaceDatabaseName } from '../../dev/server/database';
import { startInbox, type Inbox } from '../../dev/server/inbox';
import {
  checkGo,
  checkPostgres,
  checkRedis,
  LOCAL_REDIS_URL,
} from '../../dev/server/prerequisites';
import { buildServer, startServerProcess } from '../../dev/server/serverProcess';

const POLL_INTERVAL_MS = 25;
const MAIL_POLL_COUNT = 600;
// Parallel test workers share PostgreSQL's connection limit.
const DEFAULT_SETTINGS = { DATABASE_MAX_CONNECTIONS: '4' };

export interface SyncServer {
  /** `http://127.0.0.1:<port>`, without a trailing slash. */
  url: string;
  processId: number;
  /** Waits until the newest request for `email` is mailed and unused, and returns its code. */
  readSignInCode(email: string): Promise<string>;
  /** Everything that the server has logged so far. */
  readLogs(): string;
  /** Every row of every table, one per line, with binary columns' printable bytes as text. */
  dumpDatabase(): Promise<string>;
  /** Stops the server and its inbox, and drops its database. */
  stop(): Promise<void>;
}

/**
 * Starts the real server with a fresh database, a free port and an inbox of its own. The server
 * derives its Redis queue and channel from its database, so several can share one Redis.
 *
 * The first call on a machine compiles the server, which can take a minute.
 * `settings` overrides the server's environment variables.
 */
export async function startSyncServer(settings: Record<string, string> = {}): Promise<SyncServer> {
  const adminUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl('postgres');
  const redisUrl = process.env.TEST_REDIS_URL ?? LOCAL_REDIS_URL;
  await assertPrerequisites(adminUrl, redisUrl);
  const binaryPath = await buildServer();

  const databaseName = `evenlark_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(adminUrl, databaseName);
  await queryDatabase(adminUrl, `CREATE DATABASE ${databaseName}`);
  const inbox = await startInbox(0);
  const releaseResources = async (): Promise<void> => {
    await inbox.stop();
    await queryDatabase(adminUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  };

  const logLines: string[] = [];
  const server = await startServerProcess(binaryPath, {
    httpAddress: '127.0.0.1:0',
    databaseUrl,
    redisUrl,
    jwtSecret: randomBytes(32).toString('hex'),
    smtpPort: inbox.port,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    onLogLine: (line) => logLines.push(line),
  }).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    processId: server.processId,
    readSignInCode: (email) => readSignInCode(databaseUrl, inbox, email.trim().toLowerCase()),
    readLogs: () => logLines.join('\n'),
    dumpDatabase: () => dumpDatabase(databaseUrl),
    async stop() {
      await server.stop();
      await releaseResources();
    },
  };
}

async function assertPrerequisites(adminUrl: string, redisUrl: string): Promise<void> {
  const checkResults = await Promise.all([
    checkGo(),
    checkPostgres(adminUrl, 'TEST_DATABASE_URL'),
    checkRedis(redisUrl, 'TEST_REDIS_URL'),
  ]);
  const problems = checkResults.filter((result) => result !== null);
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}

async function readSignInCode(databaseUrl: string, inbox: Inbox, email: string): Promise<string> {
  for (let pollIndex = 0; pollIndex < MAIL_POLL_COUNT; pollIndex += 1) {
    // The inbox alone cannot tell whether a newer mail, which supersedes its code, is on the way.
    const [newestRequest] = await queryDatabase<{ is_usable: boolean }>(
      databaseUrl,
      `SELECT sent_at IS NOT NULL AND used_at IS NULL AS is_usable
       FROM sign_in_requests WHERE email = $1 ORDER BY id DESC LIMIT 1`,
      [email],
    );
    const message = inbox.getMessages().find((candidate) => candidate.to === email);
    const code = message?.text.match(/\b\d{6}\b/)?.[0];
    if (newestRequest?.is_usable === true && code !== undefined) {
      return code;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`no unused sign-in code arrived for email=${email}`);
}

async function dumpDatabase(databaseUrl: string): Promise<string> {
  // The default hex output would hide plaintext from a test that searches the dump for it.
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c bytea_output=escape');

  const tables = await queryDatabase<{ tablename: string }>(
    databaseUrl,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const lines: string[] = [];
  for (const { tablename } of tables) {
    const rows = await queryDatabase<{ json: string }>(
      url.toString(),
      `SELECT to_json(source)::text AS json FROM ${escapeIdentifier(tablename)} AS source`,
    );
    rows.forEach((row) => lines.push(`${tablename} ${row.json}`));
  }
  return lines.join('\n');
}
