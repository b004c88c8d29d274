import { and, desc, eq, sql } from 'drizzle-orm';
import type { CheckIn } from '../../models/checkIn';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import type { CalendarDate } from '../../models/time';
import type { Reader } from '../createDatabase';
import { checkIns, isLiveCheckIn } from '../schema/checkIns';

export type CheckInCursor = Pick<CheckIn, 'localDate' | 'at' | 'id'>;

const NEWEST_FIRST = [desc(checkIns.localDate), desc(checkIns.at), desc(checkIns.id)];

export async function findLatestCheckInOn(
  reader: Reader,
  date: CalendarDate,
): Promise<CheckIn | null> {
  const [checkIn] = await reader.orm
    .select()
    .from(checkIns)
    .where(and(isLiveCheckIn, eq(checkIns.localDate, date)))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return checkIn ?? null;
}

export async function listCheckIns(
  reader: Reader,
  cursor: CheckInCursor | null,
): Promise<Page<CheckIn, CheckInCursor>> {
  const isAfterCursor =
    cursor === null
      ? undefined
      : sql`(${checkIns.localDate}, ${checkIns.at}, ${checkIns.id}) < (${cursor.localDate}, ${cursor.at}, ${cursor.id})`;
  const rows: CheckIn[] = await reader.orm
    .select()
    .from(checkIns)
    .where(and(isLiveCheckIn, isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, ({ localDate, at, id }) => ({ localDate, at, id }));
}
