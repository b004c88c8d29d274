import { execFile, spawn } from 'node:child_process';
import { resolve as resolvePath } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = resolvePath(__dirname, '../../server');
const RAISED_LIMIT = '100000';

export interface ServerOptions {
  /** `host:port`. Port 0 selects a free port. */
  httpAddress: string;
  databaseUrl: string;
  redisUrl: string;
  jwtSecret: string;
  smtpPort: number;
  /** Further server settings, by variable name. */
  settings?: Record<string, string>;
  onLogLine(line: string): void;
}

export interface ServerProcess {
  port: number;
  processId: number;
  /** Resolves with the exit code, or null after a fatal signal. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

/**
 * Builds the server and returns the binary's path. `go tool -n` keeps it in Go's build cache, so
 * unchanged sources are not relinked and concurrent callers overwrite no file.
 */
export async function buildServer(signal?: AbortSignal): Promise<string> {
  const { stdout } = await promisify(execFile)('go', ['tool', '-n', 'evenlark/server/cmd/server'], {
    cwd: SERVER_DIRECTORY,
    signal,
  });
  return stdout.trim();
}

/** Resolves once the server has migrated its database and accepts requests. */
export async function startServerProcess(
  binaryPath: string,
  options: ServerOptions,
): Promise<ServerProcess> {
  const child = spawn(binaryPath, {
    env: { ...process.env, ...buildSettings(options) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const terminateChild = (): void => {
    child.kill('SIGTERM');
  };
  process.once('exit', terminateChild);
  const exited = new Promise<number | null>((resolve) => {
    child.once('close', (exitCode) => {
      process.off('exit', terminateChild);
      resolve(exitCode);
    });
  });

  const port = await new Promise<number>((resolve, reject) => {
    let lastLine = '';
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lastLine = line;
        options.onLogLine(line);
        const listeningPort = /"msg":"listening","port":(\d+)/.exec(line)?.[1];
        if (listeningPort !== undefined) {
          resolve(Number(listeningPort));
        }
      });
    }
    child.once('error', reject);
    child.once('close', () => reject(new Error(`sync server exited at startup: ${lastLine}`)));
  });

  return {
    port,
    processId: Number(child.pid),
    exited,
    async stop() {
      terminateChild();
      await exited;
    },
  };
}

function buildSettings(options: ServerOptions): Record<string, string> {
  return {
    HTTP_ADDRESS: options.httpAddress,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    JWT_SECRET: options.jwtSecret,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
    SMTP_TLS: 'none',
    MAIL_FROM: 'Evenlark <sign-in@evenlark.test>',
    // Startup is detected from a log line at this level.
    LOG_LEVEL: 'info',
    CODES_PER_ADDRESS_PER_HOUR: RAISED_LIMIT,
    CODES_PER_IP_PER_HOUR: RAISED_LIMIT,
    FAILED_ATTEMPTS_PER_ADDRESS_PER_DAY: RAISED_LIMIT,
    ...options.settings,
  };
}
