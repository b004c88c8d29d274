import { startSyncServer, type SyncServer } from '../server/startSyncServer';
import { createSyncNetwork, type SyncNetwork } from './createSyncNetwork';

/** Includes the first compilation of the server. */
const SERVER_START_TIMEOUT_MS = 300_000;

/**
 * Runs the real server for the tests of one file. The returned function creates a network with an
 * account of its own, which stops when its test ends.
 */
export function setUpSyncServer(settings: Record<string, string> = {}): () => SyncNetwork {
  const networks: SyncNetwork[] = [];
  let server: SyncServer;

  beforeAll(async () => {
    server = await startSyncServer(settings);
  }, SERVER_START_TIMEOUT_MS);
  afterEach(() => Promise.all(networks.splice(0).map((network) => network.stop())));
  afterAll(() => server.stop());

  return () => {
    const network = createSyncNetwork(server);
    networks.push(network);
    return network;
  };
}
