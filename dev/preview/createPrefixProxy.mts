import type { ProxyOptions } from 'vite';

/** Forwards HTTP and WebSocket requests under `pathPrefix` to `targetUrl`, without the prefix. */
export function createPrefixProxy(
  pathPrefix: string,
  targetUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`^${pathPrefix}([/?]|$)`]: {
      target: targetUrl,
      ws: true,
      changeOrigin: true,
      rewrite: (path) => path.slice(pathPrefix.length),
    },
  };
}
