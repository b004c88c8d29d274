import { desc, isNull } from 'drizzle-orm';
import type { CheckIn } from '../../models/checkIn';
import type { Reader } from '../createDatabase';
import { checkIns } from '../schema/checkIns';

export async function findLatestCheckIn(reader: Reader): Promise<CheckIn | null> {
  const [checkIn] = await reader.orm
    .select()
    .from(checkIns)
    .where(isNull(checkIns.deletedAt))
    .orderBy(desc(checkIns.localDate), desc(checkIns.at))
    .limit(1);
  return checkIn ?? null;
}
