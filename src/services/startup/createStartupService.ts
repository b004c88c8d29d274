import { createStore } from 'zustand/vanilla';
import { DatabaseVersionError } from '../../db/DatabaseVersionError';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { combineSubscriptions } from '../combineSubscriptions';
import type { ServiceContext } from '../ServiceContext';

export type StartupStatus = 'loading' | 'ready' | 'databaseTooNew' | 'failed';

export interface StartupService {
  store: ReadonlyStore<{ status: StartupStatus }>;
  /** Resolves when the latest attempt has succeeded or failed. */
  waitUntilSettled(): Promise<void>;
  retry: () => void;
  /** Stops the background services. */
  stop(): void;
}

/** Opens the storage and then starts `backgroundServices`. A failure never resets any data. */
export function createStartupService(
  { database, persistedStores }: ServiceContext,
  backgroundServices: { start(): Unsubscribe }[],
): StartupService {
  const store = createStore<{ status: StartupStatus }>(() => ({ status: 'loading' }));
  let stopServices: Unsubscribe | undefined;

  async function launch(): Promise<void> {
    try {
      await Promise.all([database.open(), persistedStores.loadAll()]);
    } catch (error) {
      store.setState({
        status: error instanceof DatabaseVersionError ? 'databaseTooNew' : 'failed',
      });
      return;
    }
    stopServices = combineSubscriptions(backgroundServices.map((service) => service.start()));
    store.setState({ status: 'ready' });
  }

  let attempt = launch();
  return {
    store,
    waitUntilSettled: () => attempt,
    retry() {
      store.setState({ status: 'loading' });
      attempt = launch();
    },
    stop: () => stopServices?.(),
  };
}
