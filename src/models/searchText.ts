import { deburr, uniq } from 'lodash-es';

/** Each term is one SQL condition, and SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 100;

/**
 * Folds case, accents and the keyboard's smart quotes. Stored text and queries both pass through it.
 * No rule depends on neighbouring letters, so the highlighter can fold one character at a time.
 */
export function toSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replaceAll('ς', 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** A row matches a query when its search text contains every term. */
export function toSearchTerms(query: string): string[] {
  return uniq(toSearchText(query).split(/\s+/).filter(Boolean)).slice(0, MAX_TERM_COUNT);
}
