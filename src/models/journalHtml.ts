import { dropRightWhile, groupBy } from 'lodash-es';
import { parseJournalLines, type JournalLine, type LineKind, type TextRun } from './journalLines';

const NO_BREAK_SPACE = '\u00A0';
const CONTAINER_KINDS = new Set<LineKind>(['ul', 'ol', 'blockquote']);

/** The iOS editor decodes no other named entity, so all other characters stay literal. */
export function escapeHtmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function getLineText({ runs }: JournalLine): string {
  return runs.map((run) => run.text).join('');
}

/**
 * Merges runs of equal style and drops trailing whitespace. Leading and repeated spaces become
 * no-break spaces, because the Android editor would collapse them.
 */
function normalizeLine(line: JournalLine): JournalLine {
  const text = getLineText(line)
    .trimEnd()
    .replace(/^ | (?= )/g, NO_BREAK_SPACE);
  const runs: TextRun[] = [];
  let offset = 0;
  for (const { text: sourceText, styles } of line.runs) {
    const runText = text.slice(offset, offset + sourceText.length);
    const previousRun = runs.at(-1);
    offset += sourceText.length;
    if (previousRun?.styles.join() === styles.join()) {
      previousRun.text += runText;
    } else if (runText !== '') {
      runs.push({ text: runText, styles });
    }
  }
  return { kind: line.kind, runs };
}

function serializeRun({ text, styles }: TextRun): string {
  return styles.reduceRight((html, style) => `<${style}>${html}</${style}>`, escapeHtmlText(text));
}

function serializeLine({ kind, runs }: JournalLine): string {
  const content = runs.map(serializeRun).join('');
  if (kind === 'ul' || kind === 'ol') {
    return `<li>${content}</li>`;
  }
  const tag = kind === 'blockquote' ? 'p' : kind;
  return content === '' ? '<br>' : `<${tag}>${content}</${tag}>`;
}

function serializeLines(sourceLines: JournalLine[]): string {
  const lines = dropRightWhile(sourceLines.map(normalizeLine), (line) => line.runs.length === 0);
  return lines
    .map((line, index) => {
      const { kind } = line;
      const isContained = CONTAINER_KINDS.has(kind);
      const opening = isContained && lines[index - 1]?.kind !== kind ? `<${kind}>` : '';
      const closing = isContained && lines[index + 1]?.kind !== kind ? `</${kind}>` : '';
      return opening + serializeLine(line) + closing;
    })
    .join('');
}

/**
 * Rewrites any HTML in the subset that the iOS, Android and web editors all read back unchanged: no
 * attributes, no nested blocks, and `<br>` only for a blank line. It keeps all text and link
 * addresses, returns '' when there are none, and is idempotent.
 */
export function sanitizeJournalHtml(html: string): string {
  return serializeLines(parseJournalLines(html));
}

/** Returns `text` as HTML. Each line that also occurs in `previousHtml` keeps its formatting. */
export function mergePlainText(previousHtml: string, text: string): string {
  const getKey = (lineText: string): string => lineText.trim().replace(/\s+/g, ' ');
  const previousLines = new Map(
    Object.entries(groupBy(parseJournalLines(previousHtml), (line) => getKey(getLineText(line)))),
  );
  return serializeLines(
    text.split('\n').map(
      (lineText) =>
        previousLines.get(getKey(lineText))?.shift() ?? {
          kind: 'p',
          runs: [{ text: lineText, styles: [] }],
        },
    ),
  );
}

/** Returns the text of `html`, with one line per block and no blank lines. */
export function convertHtmlToText(html: string): string {
  return parseJournalLines(html).map(getLineText).filter(Boolean).join('\n').trim();
}

/** The native editors parse a value as their own format only inside an `<html>` element. */
export function toEditorHtml(body: string): string {
  return body === '' ? '' : `<html>${body}</html>`;
}
