import { randomUUID } from 'node:crypto';
import { startSyncServer, type SyncServer } from './startSyncServer';

const BUILD_TIMEOUT_MS = 300_000;

let server: SyncServer;

beforeAll(async () => {
  server = await startSyncServer();
}, BUILD_TIMEOUT_MS);

afterAll(() => server.stop(), BUILD_TIMEOUT_MS);

function sendJson(method: string, path: string, body: unknown, token = ''): Promise<Response> {
  return fetch(server.url + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
}

async function signIn(email: string): Promise<string> {
  await sendJson('POST', '/auth/code', { email });
  const code = await server.readSignInCode(email);
  const response = await sendJson('POST', '/auth/verify', { email, code });
  return ((await response.json()) as { token: string }).token;
}

test('readSignInCode returns the code of the newest request', async () => {
  const email = 'repeat@example.com';
  await sendJson('POST', '/auth/code', { email });
  await server.readSignInCode(email);
  await sendJson('POST', '/auth/code', { email });

  const code = await server.readSignInCode(email);

  expect((await sendJson('POST', '/auth/verify', { email, code })).status).toBe(200);
});

test('dumpDatabase exposes a payload that was stored unencrypted', async () => {
  const record = {
    id: randomUUID(),
    updatedAt: '2027-01-11T08:30:00.000Z',
    deletedAt: null,
    payload: Buffer.from('Buy oat milk').toString('base64'),
  };
  await sendJson('PUT', '/sync/tasks', { records: [record] }, await signIn('dump@example.com'));

  expect(await server.dumpDatabase()).toContain('Buy oat milk');
});

test('readLogs returns the output of the server', () => {
  expect(server.readLogs()).toContain('"msg":"listening"');
});
