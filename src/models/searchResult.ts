import { sortBy } from 'lodash-es';
import { MOODS, type Mood } from './mood';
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
  /** Set for a check-in, whose title is the name of this mood. */
  mood: Mood | null;
  title: Snippet;
  detail: Snippet;
}

export interface SearchTerm {
  text: string;
  /** The moods whose name contains `text`. Mood names are translated, so no row stores them. */
  moods: Mood[];
}

export function buildSearchTerm(text: string, moodNames: Record<Mood, string>): SearchTerm {
  return { text, moods: MOODS.filter((mood) => toSearchText(moodNames[mood]).includes(text)) };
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
