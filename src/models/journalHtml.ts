import { Parser } from 'htmlparser2';

const BLOCK_TAGS = new Set([
  'p',
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
  'ul',
  'ol',
  'li',
  'blockquote',
]);
const INLINE_TAGS = new Set(['b', 'i', 'u', 's', 'code']);
const TAG_ALIASES = new Map([
  ['strong', 'b'],
  ['em', 'i'],
  ['del', 's'],
]);
/** The text inside these elements is code or metadata, not writing. */
const DROPPED_TAGS = new Set(['script', 'style', 'head']);

export function escapeHtmlText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function getAllowedTag(name: string): string | null {
  const tag = TAG_ALIASES.get(name) ?? name;
  return BLOCK_TAGS.has(tag) || INLINE_TAGS.has(tag) ? tag : null;
}

/** Keeps the editor's tags without attributes, and the text of all others. It is idempotent. */
export function sanitizeJournalHtml(html: string): string {
  let output = '';
  let droppedDepth = 0;
  const parser = new Parser({
    onopentagname(name): void {
      const tag = name === 'br' ? name : getAllowedTag(name);
      if (DROPPED_TAGS.has(name)) {
        droppedDepth += 1;
      } else if (tag !== null && droppedDepth === 0) {
        output += `<${tag}>`;
      }
    },
    onclosetag(name): void {
      const tag = getAllowedTag(name);
      if (DROPPED_TAGS.has(name)) {
        droppedDepth -= 1;
      } else if (tag !== null && droppedDepth === 0) {
        output += `</${tag}>`;
      }
    },
    ontext(text): void {
      if (droppedDepth === 0) {
        output += escapeHtmlText(text);
      }
    },
  });
  parser.end(html);
  return output;
}

/** Returns the text of sanitized `html`, with one line per block. */
export function convertHtmlToText(html: string): string {
  let text = '';
  const parser = new Parser({
    onclosetag(name): void {
      if (name === 'br' || BLOCK_TAGS.has(name)) {
        text += '\n';
      }
    },
    ontext(chunk): void {
      text += chunk;
    },
  });
  parser.end(html);
  return text.replace(/\n+/g, '\n').trim();
}
