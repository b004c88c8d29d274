import { concurrently } from 'concurrently';
import { PREVIEW_URL } from './preview/previewAddress.mts';

const metroPort = process.env.RCT_METRO_PORT ?? '8081';

console.log(`Preview  ${PREVIEW_URL}  (second device: ${PREVIEW_URL}/?device=b)`);
console.log(`Metro    http://localhost:${metroPort}  (npm run ios, npm run android)`);
console.log('Ctrl-C stops everything.\n');

// When one command exits the others keep running: the app works without the sync server.
const { result } = concurrently(
  [
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
    { name: 'metro', command: `react-native start --no-interactive --port ${metroPort}` },
    { name: 'server', command: 'tsx dev/server/start.ts' },
  ],
  { prefix: 'name', prefixColors: 'auto', padPrefix: true },
);

try {
  await result;
} catch {
  // concurrently has already printed the exit code of each command.
  process.exitCode = 1;
}
