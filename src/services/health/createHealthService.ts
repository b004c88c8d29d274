import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { healthSettingsDefinition, type HealthState } from '../../store/health';
import { combineSubscriptions } from '../combineSubscriptions';
import { createReconciler } from '../createReconciler';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToSelection } from '../subscribeToSelection';

export interface HealthService {
  store: ReadonlyStore<HealthState>;
  /** Asks for access. A refusal is indistinguishable from having no reading. */
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  /** Reads the latest State of Mind again, as each foreground does. It never rejects. */
  refreshReading(): Promise<void>;
  start(): Unsubscribe;
}

export function createHealthService(context: ServiceContext): HealthService {
  const { health } = context.device;
  const settings = context.persistedStores.create(healthSettingsDefinition);
  const store = createStore<HealthState>(() => ({ status: 'disconnected', reading: null }));

  function resetState(): void {
    const status = settings.getState().isConnected ? 'loading' : 'disconnected';
    store.setState({ status, reading: null });
  }

  const reconciler = createReconciler(context, [], async () => {
    if (!(await health.isSupported())) {
      store.setState({ status: 'unsupported', reading: null });
      return;
    }
    if (!settings.getState().isConnected) {
      resetState();
      return;
    }
    const state = await health.getLatestStateOfMind().then(
      (reading): HealthState => ({ status: 'loaded', reading }),
      (): HealthState => ({ status: 'failed', reading: null }),
    );
    // The user may have disconnected during the read.
    if (settings.getState().isConnected) {
      store.setState(state);
    }
  });

  return {
    store,
    async connect() {
      await health.requestAccess();
      await settings.update({ isConnected: true });
    },
    disconnect: () => settings.update({ isConnected: false }),
    refreshReading: reconciler.run,
    start() {
      resetState();
      return combineSubscriptions([
        reconciler.start(),
        subscribeToSelection(
          settings,
          ({ isConnected }) => isConnected,
          () => {
            resetState();
            return reconciler.run();
          },
        ),
      ]);
    },
  };
}
