import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useClockValue } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { TableName } from '../../models/tableName';
import { HOUR_MS, MINUTE_MS, toLocalDate, toLocalWallTime } from '../../models/time';
import type { QueueCounts } from '../../services/sync/syncCounts';

const QUEUE_TABLES: TableName[] = ['revision_counter', 'sync_cursors', 'sync_session'];

/** Returns undefined until the counts are loaded. */
export function useQueueCounts(): QueueCounts | undefined {
  const { sync } = useServices();
  const toggles = useStore(sync.settings, (state) => state.toggles);
  const acknowledgedRevisions = useStore(sync.queue, (state) => state.acknowledgedRevisions);
  return useDatabaseQuery({
    key: ['syncQueueCounts', toggles, acknowledgedRevisions],
    // Every local write takes a revision, and every pulled page moves a cursor.
    tables: QUEUE_TABLES,
    read: sync.countQueue,
    keepsPreviousData: true,
  }).data;
}

/** Returns when the last sync finished, in words, or null before the first. */
export function useLastSyncedText(): string | null {
  const { t } = useTranslation('sync');
  const { device, sync } = useServices();
  const { formatDayAndTime } = useFormatter();
  const lastSyncedAt = useStore(sync.queue, (state) => state.lastSyncedAt);
  const text = useClockValue((now) => {
    if (lastSyncedAt === null) {
      return '';
    }
    const ageMs = now - lastSyncedAt;
    if (ageMs < MINUTE_MS) {
      return t('lastSynced.justNow');
    }
    return ageMs < HOUR_MS
      ? t('lastSynced.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) })
      : formatDayAndTime(
          toLocalWallTime(lastSyncedAt, device.clock),
          toLocalDate(now, device.clock),
        );
  });
  return lastSyncedAt === null ? null : text;
}

/** Whether this phone created the account's key, and the user has not confirmed saving it. */
export function useIsKeyUnsaved(): boolean {
  const { sync } = useServices();
  const keyId = useStore(sync.store, (state) => state.account?.keyId);
  return useStore(sync.settings, (state) => state.unsavedKeyId === keyId);
}
