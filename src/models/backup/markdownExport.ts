import type { JournalEntry } from '../journalEntry';
import { parseJournalLines, type JournalLine, type TextRun, type TextStyle } from '../journalLines';

const STYLE_MARKERS: Partial<Record<TextStyle, string>> = { b: '**', i: '*', s: '~~' };
/** The file's title and each entry's title take the first two heading levels. */
const HEADING_LEVEL_OFFSET = 2;
const MAX_HEADING_LEVEL = 6;

function escapeInlineSyntax(text: string): string {
  return text.replace(/[\\`*_~[\]<|]|&(?=#?\w+;)|#(?=#*$)/g, '\\$&');
}

function escapeBlockSyntax(line: string): string {
  return line.replace(/^(?:#+(?= )|[>+=-])/, '\\$&').replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');
}

/**
 * Markdown honours a marker only at the edge of a word, so a style that starts or ends inside one
 * is written as an HTML tag, as are the styles that have no marker.
 */
function renderRun({ text, styles }: TextRun, index: number, runs: TextRun[]): string {
  const content = text.trim();
  if (content === '') {
    return text;
  }
  const startIndex = text.indexOf(content);
  const leading = text.slice(0, startIndex);
  const trailing = text.slice(startIndex + content.length);
  const previous = runs[index - 1];
  const next = runs[index + 1];
  const isDelimited =
    (leading !== '' || previous === undefined || previous.text.endsWith(' ')) &&
    (trailing !== '' ||
      next === undefined ||
      (next.styles.length === 0 ? /^[ .,;:!?)]/ : /^ /).test(next.text));
  const isCodeSpan = styles.includes('code') && !content.includes('`') && isDelimited;

  const markdown = styles.reduceRight(
    (inner, style) => {
      const marker = style === 'code' && isCodeSpan ? '`' : STYLE_MARKERS[style];
      return isDelimited && marker !== undefined
        ? marker + inner + marker
        : `<${style}>${inner}</${style}>`;
    },
    isCodeSpan ? content : escapeInlineSyntax(content),
  );
  return leading + markdown + trailing;
}

function getLinePrefix({ kind }: JournalLine, itemNumber: number): string {
  switch (kind) {
    case 'p':
      return '';
    case 'ul':
      return '- ';
    case 'ol':
      return `${itemNumber}. `;
    case 'blockquote':
      return '> ';
    default:
      return `${'#'.repeat(Math.min(Number(kind[1]) + HEADING_LEVEL_OFFSET, MAX_HEADING_LEVEL))} `;
  }
}

function renderBody(body: string): string {
  let markdown = '';
  let itemNumber = 0;
  let previous: JournalLine | undefined;
  for (const line of parseJournalLines(body)) {
    if (line.runs.length > 0) {
      const continuesBlock = previous?.kind === line.kind && previous.runs.length > 0;
      // Two trailing spaces are a line break inside a paragraph.
      const lineBreak = line.kind === 'p' || line.kind === 'blockquote' ? '  \n' : '\n';
      itemNumber = continuesBlock ? itemNumber + 1 : 1;
      markdown += continuesBlock ? lineBreak : '\n\n';
      markdown +=
        getLinePrefix(line, itemNumber) + escapeBlockSyntax(line.runs.map(renderRun).join(''));
    }
    previous = line;
  }
  return markdown;
}

/** An entry without a title has `dateText` as its heading. */
export function formatEntryAsMarkdown({ title, body }: JournalEntry, dateText: string): string {
  const heading = escapeInlineSyntax(title.replace(/\s+/g, ' ').trim());
  const header = heading === '' ? `## ${dateText}` : `## ${heading}\n\n*${dateText}*`;
  return `${header}${renderBody(body)}\n\n`;
}
