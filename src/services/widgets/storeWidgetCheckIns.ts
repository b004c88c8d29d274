import { differenceBy } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import { findRows, saveRecords } from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import type { WidgetCheckIn } from '../../device/WidgetStore';
import { checkInSchema, EMPTY_CHECK_IN } from '../../models/checkIn';
import { toCalendarDate } from '../../models/time';

const widgetCheckInSchema = checkInSchema.pick({ id: true, mood: true, at: true, utcOffset: true });

/**
 * Skips a check-in whose id has a row, even a tombstone, so that an interrupted import can repeat
 * without undoing a later edit or deletion. It skips an invalid one too, which could never be stored.
 */
export async function storeWidgetCheckIns(
  transaction: Transaction,
  checkIns: WidgetCheckIn[],
): Promise<void> {
  const validCheckIns = checkIns.flatMap(
    (checkIn) => widgetCheckInSchema.safeParse(checkIn).data ?? [],
  );
  const ids = validCheckIns.map(({ id }) => id);
  const storedRows = await findRows(transaction, checkInTable, ids);
  const drafts = differenceBy(validCheckIns, storedRows, 'id').map((checkIn) => ({
    ...EMPTY_CHECK_IN,
    ...checkIn,
    origin: 'widget' as const,
    localDate: toCalendarDate(checkIn.at, checkIn.utcOffset),
  }));
  await saveRecords(transaction, checkInTable, drafts);
}
