import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Inbox } from './inbox';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Serves `GET /messages` on loopback for the dev panel. */
export async function startInboxApi(
  inbox: Inbox,
  port: number,
): Promise<{ stop(): Promise<void> }> {
  const server = createServer((request, response) => {
    if (request.method !== 'GET' || request.url?.split('?')[0] !== '/messages') {
      response.writeHead(404).end();
      return;
    }
    const { origin } = request.headers;
    // The messages hold sign-in codes, so only pages served from this machine may read them.
    if (origin !== undefined && LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
    response.end(JSON.stringify(inbox.getMessages()));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
