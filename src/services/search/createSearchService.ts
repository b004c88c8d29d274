import { keyBy } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { findRecords } from '../../db/repositories/recordRepository';
import { listSearchMatches, type SearchMatch } from '../../db/repositories/searchRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import type { CheckIn } from '../../models/checkIn';
import type { JournalEntry } from '../../models/journalEntry';
import { convertHtmlToText } from '../../models/journalHtml';
import type { Mood } from '../../models/mood';
import type { Page } from '../../models/page';
import {
  buildResultTexts,
  buildSearchTerm,
  SEARCH_KINDS,
  type SearchCursor,
  type SearchKind,
  type SearchResult,
} from '../../models/searchResult';
import { toSearchTerms } from '../../models/searchText';
import type { Task } from '../../models/task';
import { readUnlessLocked } from '../journal/journalAccess';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';

export interface SearchRequest {
  query: string;
  /** Without it, every kind is searched. */
  kind?: SearchKind;
}

type ResultPage = Page<SearchResult, SearchCursor>;

export interface SearchService {
  /** While the journal is locked, its entries affect neither the results nor the paging. */
  listResults(request: SearchRequest, cursor: SearchCursor | null): Promise<ResultPage>;
}

function toTaskResult(task: Task, terms: string[]): SearchResult {
  const detail = [task.notes, ...task.checklist.map((item) => item.title)].join('\n').trim();
  const date = task.status === 'done' ? task.completedDate : null;
  return {
    kind: 'task',
    id: task.id,
    date,
    mood: null,
    ...buildResultTexts(task.title, detail, terms),
  };
}

function toCheckInResult(
  { id, localDate, mood, feelings, influences, note }: CheckIn,
  terms: string[],
  moodNames: Record<Mood, string>,
): SearchResult {
  const detail = [[...feelings, ...influences].join(', '), note].filter(Boolean).join(' · ');
  const texts = buildResultTexts(moodNames[mood], detail, terms);
  return { kind: 'checkIn', id, date: localDate, mood, ...texts };
}

function toEntryResult(
  { id, localDate, title, body }: JournalEntry,
  terms: string[],
): SearchResult {
  const texts = buildResultTexts(title, convertHtmlToText(body), terms);
  return { kind: 'journalEntry', id, date: localDate, mood: null, ...texts };
}

async function loadResults(
  reader: Reader,
  matches: SearchMatch[],
  terms: string[],
  moodNames: Record<Mood, string>,
): Promise<SearchResult[]> {
  const listIds = (kind: SearchKind): string[] =>
    matches.filter((match) => match.kind === kind).map((match) => match.id);
  const [tasks, checkIns, entries] = await Promise.all([
    findRecords(reader, taskTable, listIds('task')),
    findRecords(reader, checkInTable, listIds('checkIn')),
    findRecords(reader, journalEntryTable, listIds('journalEntry')),
  ]);
  const resultsById = keyBy(
    [
      ...tasks.map((task) => toTaskResult(task, terms)),
      ...checkIns.map((checkIn) => toCheckInResult(checkIn, terms, moodNames)),
      ...entries.map((entry) => toEntryResult(entry, terms)),
    ],
    'id',
  );
  return matches.flatMap((match) => resultsById[match.id] ?? []);
}

export function createSearchService({
  database,
  i18n,
  locks,
}: ServiceContext & { locks: LockService }): SearchService {
  async function searchKinds(
    kinds: readonly SearchKind[],
    query: string,
    cursor: SearchCursor | null,
  ): Promise<ResultPage> {
    const terms = toSearchTerms(query);
    if (terms.length === 0) {
      return { items: [], nextCursor: null };
    }
    const moodNames = i18n.t('moods', { returnObjects: true });
    const searchTerms = terms.map((term) => buildSearchTerm(term, moodNames));
    const { items, nextCursor } = await listSearchMatches(database, kinds, searchTerms, cursor);
    return { items: await loadResults(database, items, terms, moodNames), nextCursor };
  }

  return {
    async listResults({ query, kind }, cursor) {
      const kinds = kind === undefined ? SEARCH_KINDS : [kind];
      const kindsWithoutJournal = kinds.filter((other) => other !== 'journalEntry');
      const page = await readUnlessLocked(locks, () => searchKinds(kinds, query, cursor));
      return page ?? searchKinds(kindsWithoutJournal, query, cursor);
    },
  };
}
