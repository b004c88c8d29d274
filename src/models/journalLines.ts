import { Parser } from 'htmlparser2';

export const TEXT_STYLES = ['b', 'i', 'u', 's', 'code'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'] as const;
export type LineKind = 'p' | 'ul' | 'ol' | 'blockquote' | (typeof HEADINGS)[number];

export interface TextRun {
  text: string;
  styles: readonly TextStyle[];
}

/** The native editors hold a flat list of paragraphs, each of one kind. A blank one has no runs. */
export interface JournalLine {
  kind: LineKind;
  runs: TextRun[];
}

/** An open element, with the context that it inherits. */
interface Scope {
  kind: LineKind;
  styles: readonly TextStyle[];
  isDropped: boolean;
  isPreformatted: boolean;
  isInsideLine: boolean;
  /** The nearest list. `nextNumber` is set when its items must spell out their numbers. */
  list: { kind: LineKind; hasCheckboxes: boolean; nextNumber: number | null };
  address: string | null;
  firstLineIndex: number;
}

type Attributes = Record<string, string | undefined>;

const STYLE_BY_TAG = new Map<string, TextStyle>([
  ...TEXT_STYLES.map((style) => [style, style] as const),
  ['strong', 'b'],
  ['em', 'i'],
  ['del', 's'],
  ['strike', 's'],
  ['pre', 'code'],
  ['codeblock', 'code'],
]);
/** These produce a line even when they are empty. */
const LINE_TAGS = new Set(['p', 'li', 'hr', ...HEADINGS]);
const BLOCK_TAGS = new Set([
  ...LINE_TAGS,
  ...'ul ol blockquote codeblock pre div tr dt dd caption figcaption summary section'.split(' '),
]);
/** The text inside these elements is code, not writing. */
const DROPPED_TAGS = new Set(['script', 'style']);
/** NUL truncates native strings, and the editors use U+200B as a placeholder. */
const INVISIBLE_PATTERN = /[\0\u200B]/g;
const WHITESPACE_PATTERN = /[ \t\r\n]+/g;

const ROOT_SCOPE: Scope = {
  kind: 'p',
  styles: [],
  isDropped: false,
  isPreformatted: false,
  isInsideLine: false,
  list: { kind: 'ul', hasCheckboxes: false, nextNumber: null },
  address: null,
  firstLineIndex: 0,
};

function createScope(parent: Scope, name: string, attributes: Attributes): Scope {
  const scope = { ...parent };
  const style = STYLE_BY_TAG.get(name);
  if (style !== undefined) {
    scope.styles = TEXT_STYLES.filter((other) => other === style || parent.styles.includes(other));
  }
  scope.kind = HEADINGS.find((heading) => heading === name) ?? parent.kind;
  scope.isDropped ||= DROPPED_TAGS.has(name);
  scope.isPreformatted ||= name === 'pre';
  scope.isInsideLine ||= LINE_TAGS.has(name);
  if (name === 'ul' || name === 'ol') {
    // The editors number every list from 1, which would drop the year of "1984. A good year".
    const start = /^\d+$/.test(attributes.start ?? '') ? Number(attributes.start) : 1;
    scope.list = {
      kind: start === 1 ? name : 'p',
      hasCheckboxes: attributes['data-type'] === 'checkbox',
      nextNumber: start === 1 ? null : start,
    };
  } else if (name === 'li') {
    scope.kind = parent.list.kind;
  } else if (name === 'blockquote') {
    scope.kind = name;
  } else if (name === 'a') {
    scope.address = attributes.href?.trim() || null;
  }
  return scope;
}

/** Returns the text that stands for an element, or a part of one, that the editor cannot show. */
function getSubstituteText({ list }: Scope, name: string, attributes: Attributes): string {
  if (name === 'li' && list.nextNumber !== null) {
    list.nextNumber += 1;
    return `${list.nextNumber - 1}. `;
  }
  const checkbox = attributes.checked === undefined ? '☐' : '☑';
  if (name === 'li' && list.hasCheckboxes) {
    return `${checkbox} `;
  }
  if (name === 'input' && attributes.type === 'checkbox') {
    return checkbox;
  }
  if (name === 'img') {
    const { alt = '', src = '' } = attributes;
    return /^https?:/i.test(src) ? `${alt} (${src})`.trim() : alt;
  }
  return '';
}

/** Whether `label` is the address itself, as in a link that was detected in plain text. */
function isAddressShown(label: string, address: string): boolean {
  return label.includes(address.replace(/^(https?:\/\/|mailto:|tel:)/i, '').replace(/\/$/, ''));
}

/**
 * Flattens any HTML into lines. The editor cannot open or show a link's address, so an address that
 * differs from its label follows it as text.
 */
export function parseJournalLines(html: string): JournalLine[] {
  const lines: JournalLine[] = [];
  const parentScopes: Scope[] = [];
  let scope = ROOT_SCOPE;
  let openLine: JournalLine | null = null;
  // Android emits one anchor for each styled part of a link, so a link ends with its last anchor.
  let openLink: { address: string; label: string } | null = null;

  function appendRun(text: string, styles: readonly TextStyle[]): void {
    if (openLine === null) {
      openLine = { kind: scope.kind, runs: [] };
      lines.push(openLine);
    }
    openLine.runs.push({ text, styles });
  }

  function endLink(): void {
    if (openLink !== null && !isAddressShown(openLink.label, openLink.address)) {
      const address = openLink.address.replace(INVISIBLE_PATTERN, '').replace(/[\r\n]/g, '');
      appendRun(openLine === null ? `(${address})` : ` (${address})`, []);
    }
    openLink = null;
  }

  function endLine(): void {
    endLink();
    openLine = null;
  }

  function breakLine(): void {
    endLink();
    if (openLine === null) {
      lines.push({ kind: scope.kind, runs: [] });
    }
    openLine = null;
  }

  function appendText(text: string): void {
    if (text === '') {
      return;
    }
    if (openLink?.address !== scope.address) {
      endLink();
    }
    if (scope.address !== null) {
      openLink = { address: scope.address, label: (openLink?.label ?? '') + text };
    }
    appendRun(text, scope.styles);
  }

  /** Whitespace around a newline formats the source. Other whitespace was typed. */
  function appendFlowText(text: string): void {
    const isBetweenBlocks = openLine === null && !scope.isInsideLine;
    if (isBetweenBlocks && text.trim() === '') {
      return;
    }
    appendText(
      text.replace(WHITESPACE_PATTERN, (whitespace, offset: number) => {
        if (!/[\r\n]/.test(whitespace)) {
          return whitespace;
        }
        return offset === 0 && openLine === null ? '' : ' ';
      }),
    );
  }

  const parser = new Parser({
    onopentag(name, attributes): void {
      if (BLOCK_TAGS.has(name)) {
        endLine();
      }
      parentScopes.push(scope);
      scope = { ...createScope(scope, name, attributes), firstLineIndex: lines.length };
      if (name === 'br') {
        breakLine();
      } else if (name === 'a' && scope.address !== null && scope.address !== openLink?.address) {
        endLink();
        openLink = { address: scope.address, label: '' };
      } else if ((name === 'td' || name === 'th') && openLine !== null) {
        appendText(openLine.runs.at(-1)?.text.endsWith(' ') ? '| ' : ' | ');
      } else {
        appendFlowText(getSubstituteText(scope, name, attributes).replace(INVISIBLE_PATTERN, ''));
      }
    },
    onclosetag(name): void {
      if (BLOCK_TAGS.has(name)) {
        endLine();
      }
      if (LINE_TAGS.has(name) && lines.length === scope.firstLineIndex) {
        breakLine();
      }
      scope = parentScopes.pop() ?? ROOT_SCOPE;
    },
    ontext(chunk): void {
      const text = scope.isDropped ? '' : chunk.replace(INVISIBLE_PATTERN, '');
      if (!scope.isPreformatted) {
        appendFlowText(text);
        return;
      }
      text.split(/\r\n|[\r\n]/).forEach((part, index) => {
        if (index > 0) {
          breakLine();
        }
        appendText(part);
      });
    },
  });
  parser.end(html);
  endLine();
  return lines;
}
