import { sql } from 'drizzle-orm';
import type { Transaction } from '../createDatabase';
import { revisionCounter } from '../schema/revisionCounter';

const COUNTER_ID = 1;

/** Reserves `count` consecutive local revisions and returns the first. */
export async function reserveRevisions(transaction: Transaction, count: number): Promise<number> {
  const counter = await transaction.orm
    .insert(revisionCounter)
    .values({ id: COUNTER_ID, revision: count })
    .onConflictDoUpdate({
      target: revisionCounter.id,
      set: { revision: sql`${revisionCounter.revision} + ${count}` },
    })
    .returning()
    .get();
  return counter.revision - count + 1;
}
