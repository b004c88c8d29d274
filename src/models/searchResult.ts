import { sortBy } from 'lodash-es';
import type { Mood } from './mood';
import { toSearchText } from './searchText';
import { buildSnippet, type Snippet } from './snippet';
import type { CalendarDate, Instant } from './time';

export const SEARCH_KINDS = ['task', 'checkIn', 'journalEntry'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchResult {
  kind: SearchKind;
  id: string;
  /** Null for an open task. */
  date: CalendarDate | null;
  /** Set for a check-in, whose mood stands in for a title. */
  mood: Mood | null;
  title: Snippet;
  detail: Snippet;
}

/** The detail is cut around a term that the title does not show, when there is one. */
export function buildResultTexts(
  title: string,
  detail: string,
  terms: readonly string[],
): Pick<SearchResult, 'title' | 'detail'> {
  const foldedTitle = toSearchText(title);
  return {
    title: buildSnippet(title, terms),
    detail: buildSnippet(
      detail,
      sortBy(terms, (term) => foldedTitle.includes(term)),
    ),
  };
}

export interface SearchCursor {
  date: CalendarDate;
  at: Instant;
  id: string;
}
