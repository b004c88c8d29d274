import { eraseDatabase } from '../../db/eraseDatabase';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import type { SyncService } from '../sync/createSyncService';
import type { WidgetService } from '../widgets/createWidgetService';

export interface DataErasureService {
  /**
   * Wipes this device, and returns false when the user declines to confirm their identity. When the
   * server does not confirm the erasure of the synced copies, it rejects with a `SyncError` and
   * wipes nothing.
   */
  eraseAllData(options: { erasesSyncedCopies: boolean }): Promise<boolean>;
}

export function createDataErasureService({
  database,
  device,
  i18n,
  locks,
  persistedStores,
  sync,
  widgets,
}: ServiceContext & {
  locks: LockService;
  sync: SyncService;
  widgets: WidgetService;
}): DataErasureService {
  async function cancelNotifications(): Promise<void> {
    const { notifier } = device;
    const notifications = [...(await notifier.listPending()), ...(await notifier.listDisplayed())];
    await notifier.cancel(notifications.map((notification) => notification.id));
  }

  return {
    async eraseAllData({ erasesSyncedCopies }) {
      if (!(await locks.confirmIdentity(i18n.t('sync:identity.eraseData')))) {
        return false;
      }
      // Both end the session, so that no pull refills the database.
      await (erasesSyncedCopies ? sync.deleteAccount() : sync.signOut());
      // Before the database, so that an interrupted erasure never hides a remaining recovery key.
      await device.secretStore.removeAllSecrets();
      // Check-ins that a widget logged would otherwise be imported into the empty database.
      await widgets.removeAllData();
      await eraseDatabase(database);
      await sync.reloadSession();
      await cancelNotifications();
      // Last, so that after a failure the locks still guard whatever remains.
      await persistedStores.resetAll();
      return true;
    },
  };
}
