import { once } from 'node:events';
import { Agent, createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { text as readText } from 'node:stream/consumers';

const PATH_PREFIX = '/api';

export interface ProxyRequest {
  method: string;
  /** Includes the query, and not the proxy's path prefix. */
  path: string;
  headers: IncomingMessage['headers'];
  body: string;
}

export interface ProxyResponse {
  status: number;
  body?: string;
  headers?: IncomingMessage['headers'];
}

/** Returning null closes the connection without a response. */
export type Interceptor = (
  request: ProxyRequest,
  forward: (changes?: Partial<ProxyRequest>) => Promise<ProxyResponse>,
) => Promise<ProxyResponse | null>;

/** The network between one device and the server. */
export interface FaultProxy {
  /** Has a path prefix, as a server behind a reverse proxy can. */
  url: string;
  /** Every request so far, including WebSocket handshakes. */
  requests: ProxyRequest[];
  /** Null restores plain forwarding. */
  setInterceptor(interceptor: Interceptor | null): void;
  stop(): Promise<void>;
}

function describeRequest(message: IncomingMessage, body: string): ProxyRequest {
  const path = message.url?.slice(PATH_PREFIX.length) ?? '';
  return { method: message.method ?? '', path, headers: message.headers, body };
}

/** Without `forwardsWebSockets`, handshakes stay unanswered, so that no event prompts a pull. */
export async function startFaultProxy(
  serverUrl: string,
  { forwardsWebSockets = false }: { forwardsWebSockets?: boolean } = {},
): Promise<FaultProxy> {
  const requests: ProxyRequest[] = [];
  const sockets = new Set<Socket>();
  const agent = new Agent({ keepAlive: true });
  let interceptor: Interceptor | null = null;

  async function forwardRequest(request: ProxyRequest): Promise<ProxyResponse> {
    const { method, path, body } = request;
    const headers = { ...request.headers, 'content-length': Buffer.byteLength(body) };
    delete headers['accept-encoding'];
    const outgoing = sendRequest(serverUrl + path, { method, headers, agent }).end(body);
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    const { 'content-length': _length, ...responseHeaders } = incoming.headers;
    const status = incoming.statusCode ?? 0;
    return { status, headers: responseHeaders, body: await readText(incoming) };
  }

  async function getResponse(message: IncomingMessage): Promise<ProxyResponse | null> {
    const request = describeRequest(message, await readText(message));
    requests.push(request);
    return interceptor === null
      ? forwardRequest(request)
      : interceptor(request, (changes) => forwardRequest({ ...request, ...changes }));
  }

  const server = createServer((message, response) => {
    void getResponse(message)
      .catch(() => null)
      .then((result) =>
        result === null
          ? response.destroy()
          : response.writeHead(result.status, result.headers).end(result.body),
      );
  });
  // Closing an idle connection could race with the next request of a busy client.
  server.keepAliveTimeout = 0;
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  server.on('upgrade', (message, socket) => {
    const request = describeRequest(message, '');
    requests.push(request);
    socket.on('error', () => socket.destroy());
    if (forwardsWebSockets) {
      const { hostname, port } = new URL(serverUrl);
      const upstream = connect(Number(port), hostname);
      const headerLines = Object.entries(request.headers).map((header) => header.join(': '));
      upstream.write([`GET ${request.path} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
      upstream.on('error', () => socket.destroy());
      socket.on('close', () => upstream.destroy());
      socket.pipe(upstream).pipe(socket);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${PATH_PREFIX}`,
    requests,
    setInterceptor: (value) => (interceptor = value),
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      agent.destroy();
      await once(server.close(), 'close');
    },
  };
}
