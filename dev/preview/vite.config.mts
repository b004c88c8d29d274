import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { createPrefixProxy } from './createPrefixProxy.mts';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';
import { PREVIEW_HOST, PREVIEW_PORT } from './previewAddress.mts';

const buildDirectory = resolve(import.meta.dirname, '../../build');

// Libraries ship their browser code in `.web.js` files, and some ship JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;
const define = { global: 'globalThis', __DEV__: 'true' };

const { SYNC_SERVER_URL, HTTP_ADDRESS = '127.0.0.1:8080', INBOX_HTTP_PORT = '8025' } = process.env;
const syncServerUrl = SYNC_SERVER_URL ?? `http://${HTTP_ADDRESS}`;
const inboxUrl = `http://127.0.0.1:${INBOX_HTTP_PORT}`;

const serverOptions = {
  host: PREVIEW_HOST,
  port: PREVIEW_PORT,
  strictPort: true,
  proxy: {
    ...createPrefixProxy('/api', syncServerUrl),
    ...createPrefixProxy('/inbox', inboxUrl),
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: resolve(buildDirectory, 'cache/vite'),
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // A dependency that is discovered after the start reloads the page, so each start scans anew.
    force: true,
    // sqlite-wasm locates its .wasm file by URL. Each icon is a module of its own.
    exclude: ['@sqlite.org/sqlite-wasm', 'lucide-react-native'],
    include: ['react-native-svg'],
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions },
      moduleTypes,
      transform: { define },
    },
  },
  worker: { format: 'es' },
  server: serverOptions,
  preview: serverOptions,
  build: {
    outDir: resolve(buildDirectory, 'preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // Libraries carry 'use client' directives, which mean nothing here.
    rolldownOptions: {
      moduleTypes,
      checks: { moduleLevelDirective: false },
    },
  },
});
