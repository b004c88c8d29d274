import { createPrefixProxy } from '../../../dev/preview/createPrefixProxy.mts';
import { PREVIEW_HOST, PREVIEW_URL } from '../../../dev/preview/previewAddress.mts';
import { startSyncServer } from '../../server/startSyncServer';

export type ProxiedSyncServer = Awaited<ReturnType<typeof startSyncServer>> & {
  /** An origin that serves the preview, and this server under `/api`. */
  previewUrl: string;
};

/** The server sends no CORS headers, so the page and the API must share an origin. */
export async function startProxiedSyncServer(): Promise<ProxiedSyncServer> {
  const { preview } = await import('vite');
  const server = await startSyncServer();
  const proxyServer = await preview({
    configFile: false,
    logLevel: 'silent',
    preview: {
      host: PREVIEW_HOST,
      port: 0,
      proxy: { ...createPrefixProxy('/api', server.url), '/': { target: PREVIEW_URL, ws: true } },
    },
  });
  return {
    ...server,
    previewUrl: new URL(proxyServer.resolvedUrls?.local[0] ?? '').origin,
    async stop() {
      await proxyServer.close();
      await server.stop();
    },
  };
}
