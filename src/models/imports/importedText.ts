import { MAX_ENTRY_BODY_LENGTH } from '../journalEntry';
import { sanitizeJournalHtml } from '../journalHtml';
import { parseJournalLines } from '../journalLines';

const FORMATTING_TAG =
  '/?(?:a|br|b|strong|i|em|u|s|strike|del|code|p|div|span|font|ul|ol|li|h[1-6]|blockquote)' +
  '(?:\\s+[\\w-]+=(?:"[^"<>]*"|[^\\s"<>]+))*\\s*/?>';
const LITERAL_CHARACTER_PATTERN = new RegExp(`<(?!${FORMATTING_TAG})|&(?!#?\\w+;)`, 'gi');

/**
 * Escapes what only looks like markup, such as `<Anna>` and `R&D`. The allowlist would otherwise
 * drop it as an unknown tag.
 */
export function escapeLiteralMarkup(text: string): string {
  return text.replace(LITERAL_CHARACTER_PATTERN, (character) =>
    character === '<' ? '&lt;' : '&amp;',
  );
}

export function convertNoteToHtml(note: string): string {
  return escapeLiteralMarkup(note).replaceAll('\n', '<br>');
}

/** Converts a note that may contain formatting tags to plain text, and keeps its blank lines. */
export function convertNoteToText(note: string): string {
  if (!/[<&]/.test(note)) {
    return note;
  }
  return parseJournalLines(convertNoteToHtml(note))
    .map(
      ({ kind, runs }) =>
        (kind === 'ul' || kind === 'ol' ? '• ' : '') + runs.map((run) => run.text).join(''),
    )
    .join('\n')
    .trim();
}

/** Splits at or before `maxLength`: at a line or word boundary if one is near, never in a surrogate pair. */
export function splitText(text: string, maxLength: number): [string, string] {
  if (text.length <= maxLength) {
    return [text, ''];
  }
  const boundary = ['\n', ' ']
    .map((separator) => text.lastIndexOf(separator, maxLength))
    .find((index) => index > maxLength / 2);
  const isInsidePair = /[\uDC00-\uDFFF]/.test(text.charAt(maxLength));
  const index = boundary ?? (isInsidePair ? maxLength - 1 : maxLength);
  return [text.slice(0, index).trimEnd(), text.slice(index).trimStart()];
}

/** Returns one sanitized body, or several when `source` does not fit into one journal entry. */
export function buildEntryBodies(
  source: string,
  convertToHtml: (source: string) => string,
): string[] {
  if (source.length <= MAX_ENTRY_BODY_LENGTH) {
    const body = sanitizeJournalHtml(convertToHtml(source));
    if (body.length <= MAX_ENTRY_BODY_LENGTH) {
      return [body];
    }
  }
  return splitText(source, Math.ceil(source.length / 2)).flatMap((half) =>
    buildEntryBodies(half, convertToHtml),
  );
}
