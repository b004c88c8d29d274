import { deburr } from 'lodash-es';

/** Folds case and accents. Stored text and queries both pass through it. */
export function toSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase());
}

/** A row matches a query when its search text contains every term. */
export function toSearchTerms(query: string): string[] {
  return toSearchText(query).split(/\s+/).filter(Boolean);
}
