import type { JournalEntry } from '../../models/journalEntry';
import type { Transaction } from '../createDatabase';
import { journalVersions } from '../schema/journal';

export type VersionCause = (typeof journalVersions.$inferSelect)['cause'];

/** Keeps the text of `stored` under "Earlier versions" when `replacement` has other text. */
export async function keepReplacedText(
  transaction: Transaction,
  stored: JournalEntry,
  replacement: Pick<JournalEntry, 'title' | 'body'>,
  cause: VersionCause,
): Promise<void> {
  const { title, body } = stored;
  const isEmpty = title === '' && body === '';
  const isUnchanged = title === replacement.title && body === replacement.body;
  if (isEmpty || isUnchanged) {
    return;
  }
  await transaction.orm.insert(journalVersions).values({
    entryId: stored.id,
    editedAt: stored.updatedAt,
    replacedAt: transaction.now,
    cause,
    title,
    body,
  });
}
