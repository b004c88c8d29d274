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

function listDistinctWords(text: string): string[] {
  return uniq(toSearchText(text).split(/\s+/).filter(Boolean));
}

/** No term contains whitespace, so a long text can be stored and scanned without its repeated words. */
export function toCompactSearchText(text: string): string {
  return listDistinctWords(text).join(' ');
}

/** A row matches a query when its search text contains every term. */
export function toSearchTerms(query: string): string[] {
  return listDistinctWords(query).slice(0, MAX_TERM_COUNT);
}
