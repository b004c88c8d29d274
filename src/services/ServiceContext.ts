import type { i18n } from 'i18next';
import type { Database } from '../db/createDatabase';
import type { DeviceAdapters } from '../device/DeviceAdapters';
import type { PersistedStores } from '../store/createPersistedStores';

/** What every service of one app instance shares. */
export interface ServiceContext {
  device: DeviceAdapters;
  database: Database;
  persistedStores: PersistedStores;
  i18n: i18n;
}
