import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { toExcerpt, type JournalEntry } from '../../models/journalEntry';
import { convertHtmlToText } from '../../models/journalHtml';
import {
  NOTICE_CAUSES,
  type JournalVersion,
  type VersionCause,
  type VersionSummary,
} from '../../models/journalVersion';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import { isAnyOf } from '../conditions';
import type { Reader, Transaction } from '../createDatabase';
import { journalVersions } from '../schema/journal';

const EXCERPT_SOURCE_LENGTH = 1000;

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

/** Lists the latest first. `cursor` is the id of the previous page's last version. */
export async function listVersions(
  reader: Reader,
  entryId: string,
  cursor: number | null,
): Promise<Page<VersionSummary, number>> {
  const { id, editedAt, cause, title, body } = journalVersions;
  const bodyStart = sql<string>`substr(${body}, 1, ${EXCERPT_SOURCE_LENGTH})`;
  const rows = await reader.orm
    .select({ id, editedAt, cause, title, excerpt: bodyStart })
    .from(journalVersions)
    .where(and(eq(journalVersions.entryId, entryId), cursor === null ? undefined : lt(id, cursor)))
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  return buildPage(
    rows.map((row) => ({ ...row, excerpt: toExcerpt(convertHtmlToText(row.excerpt)) })),
    (version) => version.id,
  );
}

export async function findVersion(reader: Reader, id: number): Promise<JournalVersion | null> {
  const [version] = await reader.orm
    .select()
    .from(journalVersions)
    .where(eq(journalVersions.id, id));
  return version ?? null;
}

export async function deleteVersion({ orm }: Transaction, id: number): Promise<void> {
  await orm.delete(journalVersions).where(eq(journalVersions.id, id));
}

/** Lists the replacements that the user has not acknowledged, the latest first. */
export function listNotices(
  reader: Reader,
  entryIds: readonly string[],
): Promise<{ entryId: string; cause: VersionCause }[]> {
  const { id, entryId, cause, isNoticeDismissed } = journalVersions;
  return reader.orm
    .select({ entryId, cause })
    .from(journalVersions)
    .where(
      and(isAnyOf(entryId, entryIds), inArray(cause, NOTICE_CAUSES), eq(isNoticeDismissed, false)),
    )
    .orderBy(desc(id));
}

export async function dismissNotices({ orm }: Transaction, entryId: string): Promise<void> {
  await orm
    .update(journalVersions)
    .set({ isNoticeDismissed: true })
    .where(
      and(eq(journalVersions.entryId, entryId), inArray(journalVersions.cause, NOTICE_CAUSES)),
    );
}
