import { toSearchText } from './searchText';

export interface SnippetPart {
  text: string;
  isMatch: boolean;
}

export type Snippet = SnippetPart[];

const MAX_SNIPPET_LENGTH = 160;
/** A match that starts within this many characters is visible without cutting the beginning. */
const VISIBLE_START_LENGTH = 48;
const LEADING_CONTEXT_LENGTH = 24;
const ELLIPSIS: SnippetPart = { text: '…', isMatch: false };
/** A code point with its combining marks, which a highlight must not separate. */
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

function foldCharacter(character: string): string {
  const isAscii = character.length === 1 && character < '\u0080';
  return isAscii ? character.toLowerCase() : toSearchText(character);
}

/** Folding changes lengths (ß, ﬁ, 한), so each folded offset is mapped back to its character. */
function findMatchedIndexes(characters: string[], terms: readonly string[]): Set<number> {
  let foldedText = '';
  const indexByOffset: number[] = [];
  characters.forEach((character, index) => {
    foldedText += foldCharacter(character);
    while (indexByOffset.length < foldedText.length) {
      indexByOffset.push(index);
    }
  });
  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset >= 0) {
      indexByOffset
        .slice(offset, offset + term.length)
        .forEach((index) => matchedIndexes.add(index));
      offset = foldedText.indexOf(term, offset + 1);
    }
  }
  return matchedIndexes;
}

function getSnippetStart(characters: string[], matchIndex: number): number {
  if (matchIndex < VISIBLE_START_LENGTH) {
    return 0;
  }
  const contextStart = matchIndex - LEADING_CONTEXT_LENGTH;
  // Text without spaces, such as Chinese, is cut at `contextStart`.
  return contextStart + characters.slice(contextStart, matchIndex).indexOf(' ') + 1;
}

/** Returns the part of `text` around the first match of the first of `terms` that it contains. */
export function buildSnippet(text: string, terms: readonly string[]): Snippet {
  const foldedText = toSearchText(text);
  const anchorTerm = terms.find((term) => foldedText.includes(term));
  const anchorOffset = anchorTerm === undefined ? 0 : foldedText.indexOf(anchorTerm);
  // Folding keeps newlines, so only the text from the anchor's line on is mapped.
  const lines = text.split('\n').slice(foldedText.slice(0, anchorOffset).split('\n').length - 1);
  const source = lines.join(' ').slice(0, (lines[0]?.length ?? 0) + 4 * MAX_SNIPPET_LENGTH);
  const characters: string[] = source.match(CHARACTER_PATTERN) ?? [];
  const matchedIndexes = findMatchedIndexes(
    characters,
    anchorTerm === undefined ? [] : [anchorTerm, ...terms],
  );
  const [anchorIndex = 0] = matchedIndexes;
  const start = getSnippetStart(characters, anchorIndex);
  const end = start + MAX_SNIPPET_LENGTH;

  const parts: Snippet = start > 0 ? [{ ...ELLIPSIS }] : [];
  characters.slice(start, end).forEach((character, index) => {
    const isMatch = matchedIndexes.has(start + index);
    const previousPart = parts.at(-1);
    if (previousPart?.isMatch === isMatch) {
      previousPart.text += character;
    } else {
      parts.push({ text: character, isMatch });
    }
  });
  return end < characters.length ? [...parts, ELLIPSIS] : parts;
}
