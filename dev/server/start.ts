import { once } from 'node:events';
import { getLocalDatabaseUrl } from './database';
import { startInbox, type InboxMessage } from './inbox';
import { startInboxApi } from './inboxApi';
import {
  checkGo,
  checkPostgres,
  checkRedis,
  describeError,
  LOCAL_REDIS_URL,
} from './prerequisites';
import { buildServer, startServerProcess } from './serverProcess';

const httpAddress = process.env.HTTP_ADDRESS ?? '127.0.0.1:8080';
const smtpPort = Number(process.env.INBOX_SMTP_PORT ?? 2525);
const inboxHttpPort = Number(process.env.INBOX_HTTP_PORT ?? 8025);
const databaseUrl = process.env.DATABASE_URL ?? getLocalDatabaseUrl('evenlark_dev');
const redisUrl = process.env.REDIS_URL ?? LOCAL_REDIS_URL;
// Constant, so that dev sessions survive a restart.
const jwtSecret = process.env.JWT_SECRET ?? 'evenlark-dev-secret-for-loopback-use-only';

function printMessage({ to, subject, text }: InboxMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

function printUnlessInfo(line: string): void {
  if (!line.includes('"level":"INFO"')) {
    console.error(line);
  }
}

async function runDevServer(shutdownSignal: AbortSignal): Promise<void> {
  const shutdownRequested = once(shutdownSignal, 'abort');
  const checkResults = await Promise.all([
    checkGo(),
    checkPostgres(databaseUrl, 'DATABASE_URL'),
    checkRedis(redisUrl, 'REDIS_URL'),
  ]);
  const problems = checkResults.filter((result) => result !== null);
  if (problems.length > 0) {
    console.log(['Sync is off. The app works without it.', ...problems].join('\n- '));
    return;
  }
  console.log('Building the sync server...');
  const binaryPath = await buildServer(shutdownSignal);

  const startedServices: { stop(): Promise<void> }[] = [];
  try {
    const inbox = await startInbox(smtpPort, printMessage);
    startedServices.unshift(inbox);
    startedServices.unshift(await startInboxApi(inbox, inboxHttpPort));
    const server = await startServerProcess(binaryPath, {
      httpAddress,
      databaseUrl,
      redisUrl,
      jwtSecret,
      smtpPort: inbox.port,
      onLogLine: printUnlessInfo,
    });
    startedServices.unshift(server);
    console.log(`Sync server: http://${httpAddress}`);
    console.log(`Sign-in mail appears here and at http://127.0.0.1:${inboxHttpPort}/messages`);
    await Promise.race([shutdownRequested, server.exited]);
    await server.stop();
    const exitCode = await server.exited;
    if (exitCode !== 0) {
      throw new Error(`sync server exited with code ${exitCode}`);
    }
  } finally {
    for (const service of startedServices) {
      await service.stop();
    }
  }
}

const shutdown = new AbortController();
process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

runDevServer(shutdown.signal).catch((error: unknown) => {
  if (shutdown.signal.aborted) {
    return;
  }
  const cause = describeError(error);
  console.error(`Sync is off: ${cause}`);
  if (/EADDRINUSE|address already in use/.test(cause)) {
    console.error('Free the port, or set HTTP_ADDRESS, INBOX_SMTP_PORT or INBOX_HTTP_PORT.');
  }
  process.exitCode = 1;
});
