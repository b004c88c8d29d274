import { chunk } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { listCategories } from '../../db/repositories/categoryRepository';
import { findRowStates } from '../../db/repositories/transferRepository';
import {
  COLLECTION_NAMES,
  countRecords,
  createRecordSet,
  type RecordSet,
} from '../../models/backup/RecordSet';
import { getCategoryKey, getNextCategoryColor, type Category } from '../../models/category';
import type { ParsedImport } from '../../models/imports/ParsedImport';
import type { SyncedRecord } from '../../models/record';
import type { ProgressReporter } from './progress';

const IDS_PER_QUERY = 2000;

export interface Selection {
  records: RecordSet;
  /** The tasks, plans, check-ins and entries that this device has already. */
  presentCount: number;
  /** Those that the user deleted after an earlier import. A backup restores them instead. */
  deletedCount: number;
}

/** A project joins the stored category of its name. Otherwise it is added if it has new tasks. */
function mergeCategories(records: RecordSet, storedCategories: Category[]): RecordSet {
  const allCategories = [...storedCategories];
  const usedIds = new Set(records.tasks.map((task) => task.categoryId));
  const replacedIds = new Map<string | null, string>();
  for (const category of records.categories.filter(({ id }) => usedIds.has(id))) {
    const match = allCategories.find(
      ({ name }) => getCategoryKey(name) === getCategoryKey(category.name),
    );
    if (match === undefined) {
      const sortOrder = allCategories.reduce(
        (next, other) => Math.max(next, other.sortOrder + 1),
        0,
      );
      allCategories.push({ ...category, color: getNextCategoryColor(allCategories), sortOrder });
    } else {
      replacedIds.set(category.id, match.id);
    }
  }
  return {
    ...records,
    categories: allCategories.slice(storedCategories.length),
    tasks: records.tasks.map((task) => ({
      ...task,
      categoryId: replacedIds.get(task.categoryId) ?? task.categoryId,
    })),
  };
}

/** Returns the records of `parsed` that importing it would add. */
export async function selectNewRecords(
  reader: Reader,
  { source, records: candidates }: ParsedImport,
  reportProgress: ProgressReporter,
): Promise<Selection> {
  const records = createRecordSet();
  const skippedCounts = { live: 0, deleted: 0 };
  const totalCount = countRecords(candidates);
  let checkedCount = 0;

  for (const name of COLLECTION_NAMES) {
    const isCounted = name !== 'categories' && name !== 'planItems';
    for (const batch of chunk<SyncedRecord>(candidates[name], IDS_PER_QUERY)) {
      const states = await findRowStates(
        reader,
        name,
        batch.map((record) => record.id),
      );
      for (const record of batch) {
        const state = states.get(record.id);
        if (state === undefined || (state === 'deleted' && source === 'backup')) {
          (records[name] as SyncedRecord[]).push(record);
        } else if (isCounted) {
          skippedCounts[state] += 1;
        }
      }
      checkedCount += batch.length;
      reportProgress(checkedCount / totalCount);
    }
  }
  return {
    records: source === 'backup' ? records : mergeCategories(records, await listCategories(reader)),
    presentCount: skippedCounts.live,
    deletedCount: skippedCounts.deleted,
  };
}
