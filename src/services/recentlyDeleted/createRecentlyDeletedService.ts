import { eraseRecords, findRows, undeleteRecords } from '../../db/repositories/recordRepository';
import {
  listDeletedItems,
  listTrashedIds,
  TABLE_BY_DELETED_KIND,
} from '../../db/repositories/trashRepository';
import type { RecordTable } from '../../db/RecordTable';
import { RECORD_TABLES } from '../../db/tables/recordTables';
import type { Unsubscribe } from '../../device/Unsubscribe';
import {
  RETENTION_MS,
  type DeletedItem,
  type DeletedItemKey,
  type DeletedKind,
  type TrashCursor,
} from '../../models/deletedItem';
import type { Page } from '../../models/page';
import type { Instant } from '../../models/time';
import { createReconciler } from '../createReconciler';
import { assertJournalUnlocked, readUnlessLocked } from '../journal/journalAccess';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';

const ERASE_BATCH_SIZE = 200;
const KINDS_WITHOUT_JOURNAL: DeletedKind[] = ['task', 'category', 'checkIn'];
const ALL_KINDS: DeletedKind[] = [...KINDS_WITHOUT_JOURNAL, 'journalEntry'];

/** While the journal is locked, its entries are not listed and only expiry erases them. */
export interface RecentlyDeletedService {
  /** Erases the expired content of every table, now and on each foreground. */
  start(): Unsubscribe;
  listItems(cursor: TrashCursor | null): Promise<Page<DeletedItem, TrashCursor>>;
  /** Resolves with false when the item has expired or its content is erased. */
  restoreItem(item: DeletedItemKey): Promise<boolean>;
  eraseItem(item: DeletedItemKey): Promise<void>;
  eraseAllItems(): Promise<void>;
}

export function createRecentlyDeletedService(
  context: ServiceContext & { locks: LockService },
): RecentlyDeletedService {
  const { database, device, locks } = context;

  /** Content that was trashed at or before this instant has expired. */
  function getExpiryCutoff(): Instant {
    return device.clock.getTime() - RETENTION_MS;
  }

  function getAccessibleTable(kind: DeletedKind): RecordTable {
    if (kind === 'journalEntry') {
      assertJournalUnlocked(locks);
    }
    return TABLE_BY_DELETED_KIND[kind];
  }

  // One transaction per batch bounds memory, and lets other statements run in between.
  async function eraseTrashedRows(
    tables: readonly RecordTable[],
    trashedUntil?: Instant,
  ): Promise<void> {
    for (const table of tables) {
      let erasedCount = ERASE_BATCH_SIZE;
      while (erasedCount === ERASE_BATCH_SIZE) {
        erasedCount = await database.runTransaction(async (transaction) => {
          const ids = await listTrashedIds(transaction, table, {
            trashedUntil,
            maxCount: ERASE_BATCH_SIZE,
          });
          if (ids.length > 0) {
            await eraseRecords(transaction, table, ids);
          }
          return ids.length;
        });
      }
    }
  }

  return {
    start: createReconciler(context, [], () => eraseTrashedRows(RECORD_TABLES, getExpiryCutoff()))
      .start,
    listItems: async (cursor) =>
      (await readUnlessLocked(locks, () =>
        listDeletedItems(database, ALL_KINDS, getExpiryCutoff(), cursor),
      )) ?? listDeletedItems(database, KINDS_WITHOUT_JOURNAL, getExpiryCutoff(), cursor),
    restoreItem: ({ kind, id }) =>
      database.runTransaction(async (transaction) => {
        const table = getAccessibleTable(kind);
        const [row] = await findRows(transaction, table, [id]);
        if ((row?.trashedAt ?? -Infinity) <= getExpiryCutoff()) {
          // A repeated call finds the item already restored.
          return row?.deletedAt === null;
        }
        await undeleteRecords(transaction, table, [id]);
        return true;
      }),
    eraseItem: ({ kind, id }) =>
      database.runTransaction((transaction) =>
        eraseRecords(transaction, getAccessibleTable(kind), [id]),
      ),
    eraseAllItems() {
      const kinds = locks.store.getState().isJournalLocked ? KINDS_WITHOUT_JOURNAL : ALL_KINDS;
      return eraseTrashedRows(kinds.map(getAccessibleTable));
    },
  };
}
