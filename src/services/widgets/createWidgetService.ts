import { isEqual } from 'lodash-es';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { createFormatter } from '../../i18n/createFormatter';
import { toLocalMoment, type LocalMoment } from '../../models/time';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { combineSubscriptions } from '../combineSubscriptions';
import { createReconciler } from '../createReconciler';
import type { LockService } from '../locks/createLockService';
import type { PlusService } from '../plus/createPlusService';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToSelection } from '../subscribeToSelection';
import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { storeWidgetCheckIns } from './storeWidgetCheckIns';

interface WidgetDependencies extends ServiceContext {
  locks: LockService;
  plus: PlusService;
}

export interface WidgetState {
  /** Null until the first snapshot is built. */
  snapshot: WidgetSnapshot | null;
  /** True when the latest attempt to build or write the snapshot failed. */
  hasFailed: boolean;
}

export interface WidgetService {
  store: ReadonlyStore<WidgetState>;
  /** Imports the widget's check-ins and brings the snapshot up to date. It never rejects. */
  reconcile(): Promise<void>;
  /** Removes the snapshot and the check-ins that are not imported yet. */
  removeAllData(): Promise<void>;
  start(): Unsubscribe;
}

export function createWidgetService(dependencies: WidgetDependencies): WidgetService {
  const { database, device, i18n, locks, plus } = dependencies;
  const { clock, widgetStore } = device;
  const formatter = createFormatter(device.locale, i18n.t);
  const store = createStore<WidgetState>(() => ({ snapshot: null, hasFailed: false }));
  /** The system limits widget reloads, so an equal snapshot is not written again. */
  let writtenSnapshot: WidgetSnapshot | null = null;
  let builtMoment: LocalMoment | null = null;

  async function writeSnapshot(): Promise<void> {
    builtMoment = toLocalMoment(clock.getTime(), clock);
    const snapshot = await buildWidgetSnapshot({
      reader: database,
      i18n,
      formatter,
      zone: clock,
      today: builtMoment.localDate,
      isContentHidden: locks.store.getState().hidesContentOutsideApp,
      plusAccessEndsAt: plus.store.getState().accessEndsAt,
    });
    if (!isEqual(snapshot, writtenSnapshot)) {
      store.setState({ snapshot });
      // If the write fails, what the widgets hold is unknown.
      writtenSnapshot = null;
      await widgetStore.writeSnapshot(snapshot);
      writtenSnapshot = snapshot;
    }
  }

  const snapshotReconciler = createReconciler(
    dependencies,
    ['tasks', 'plan_items', 'check_ins'],
    () =>
      writeSnapshot().then(
        () => store.setState({ hasFailed: false }),
        () => store.setState({ hasFailed: true }),
      ),
  );

  const importReconciler = createReconciler(dependencies, [], async () => {
    const checkIns = await widgetStore.listCheckIns();
    if (checkIns.length > 0) {
      await database.runTransaction((transaction) => storeWidgetCheckIns(transaction, checkIns));
      // The widget draws its own check-ins until they are removed, so the snapshot goes first.
      await snapshotReconciler.run();
      await widgetStore.removeCheckIns(checkIns.map(({ id }) => id));
    }
  });

  function reconcileWhenOutdated(): void {
    const { localDate, utcOffset } = toLocalMoment(clock.getTime(), clock);
    if (localDate !== builtMoment?.localDate || utcOffset !== builtMoment.utcOffset) {
      void snapshotReconciler.run();
    }
  }

  return {
    store,
    reconcile: () => importReconciler.run().then(snapshotReconciler.run),
    async removeAllData() {
      await widgetStore.removeAllData();
      writtenSnapshot = null;
    },
    start: () =>
      combineSubscriptions([
        snapshotReconciler.start(),
        importReconciler.start(),
        subscribeToSelection(
          locks.store,
          (state) => state.hidesContentOutsideApp,
          snapshotReconciler.run,
        ),
        subscribeToSelection(plus.store, (state) => state.accessEndsAt, snapshotReconciler.run),
        clock.subscribe(reconcileWhenOutdated),
      ]),
  };
}
