import { sortBy } from 'lodash-es';
import { getCategoryKey, MAX_CATEGORY_NAME_LENGTH } from '../category';
import type { Priority } from '../task';
import { toLocalDate } from '../time';
import { findDatePhrase } from './findDatePhrase';
import { findRepeatPhrase } from './findRepeatPhrase';
import { resolveSchedule, type ParsedSchedule } from './parseSchedulePhrase';
import { MASK_CHARACTER, maskRanges, type PhraseContext, type TextRange } from './PhraseContext';

export type QuickAddPartKind = 'date' | 'repeat' | 'category' | 'priority';

/** A piece of the typed text that sets a field instead of staying in the title. */
export interface QuickAddPart {
  kind: QuickAddPartKind;
  ranges: TextRange[];
  /** The typed characters of each range. */
  phrases: string[];
}

export interface QuickAddResult {
  title: string;
  schedule: ParsedSchedule;
  priority: Priority;
  /** An existing category's name, or the name of one to create. */
  categoryName: string | null;
  parts: QuickAddPart[];
}

export interface QuickAddContext extends PhraseContext {
  categoryNames: readonly string[];
  /** The phrases that the user has turned back into text. */
  literalPhrases: readonly string[];
}

const PRIORITY_BY_WORD: Record<string, Priority> = {
  high: 'high',
  medium: 'medium',
  med: 'medium',
  low: 'low',
  1: 'high',
  2: 'medium',
  3: 'low',
};
const PRIORITY_PATTERN = /(^|\s)!(high|medium|med|low|[123])(?=\s|$)/i;
/** Todoist's form. It is case-sensitive, because "P1" is part of the title in "Fix P1 bug". */
const SHORT_PRIORITY_PATTERN = /(^|\s)p([123])(?=\s|$)/;
/** The punctuation that removing a part leaves behind. */
const LEFTOVER_PATTERN = /^[,:–—-]\s|\s?\( \)|\s?,$|\s[:–—-]$|\s(?=[,.](?:\s|$))/g;
const TAG_PATTERN = /(^|\s)#(?=\S)/g;

function findLiteralRanges(text: string, phrases: readonly string[]): TextRange[] {
  return phrases.flatMap((phrase) => {
    const start = text.lastIndexOf(phrase);
    return start < 0 ? [] : [{ start, end: start + phrase.length }];
  });
}

function findPriority(text: string): (TextRange & { priority: Priority }) | null {
  const match = PRIORITY_PATTERN.exec(text) ?? SHORT_PRIORITY_PATTERN.exec(text);
  const priority = PRIORITY_BY_WORD[match?.[2]?.toLowerCase() ?? ''];
  if (match === null || priority === undefined) {
    return null;
  }
  return {
    start: match.index + match[0].search(/\S/),
    end: match.index + match[0].length,
    priority,
  };
}

function readCategoryName(tagText: string, categoryNames: readonly string[]): string | undefined {
  // An existing name may contain spaces, so the longest one that fits wins.
  const existingName = sortBy(categoryNames, (name) => -name.length).find(
    (name) =>
      getCategoryKey(tagText.slice(0, name.length)) === getCategoryKey(name) &&
      /^(?:[\s\0,.;]|$)/.test(tagText.slice(name.length)),
  );
  // "#123" is a number in the title, as in "Fix bug #123".
  const newName = /^[^\s\0\d#,.;][^\s\0,.;]*/.exec(tagText)?.[0];
  return (
    existingName ??
    (newName !== undefined && newName.length <= MAX_CATEGORY_NAME_LENGTH ? newName : undefined)
  );
}

function findCategory(
  text: string,
  categoryNames: readonly string[],
): (TextRange & { name: string }) | null {
  for (const match of text.matchAll(TAG_PATTERN)) {
    const nameStart = match.index + match[0].length;
    const name = readCategoryName(text.slice(nameStart), categoryNames);
    if (name !== undefined) {
      return { start: nameStart - 1, end: nameStart + name.length, name };
    }
  }
  return null;
}

/** Splits a line such as "Call bank tomorrow 3pm #money !high" into a title and fields. */
export function parseQuickAdd(text: string, context: QuickAddContext): QuickAddResult {
  const parts: QuickAddPart[] = [];
  const ignoredRanges = findLiteralRanges(text, context.literalPhrases);
  const getUnparsedText = (): string => maskRanges(text, ignoredRanges, MASK_CHARACTER);

  function consumeRanges(kind: QuickAddPartKind, ranges: TextRange[]): void {
    if (ranges.length > 0) {
      parts.unshift({
        kind,
        ranges,
        phrases: ranges.map(({ start, end }) => text.slice(start, end)),
      });
      ignoredRanges.push(...ranges);
    }
  }

  const priority = findPriority(getUnparsedText());
  consumeRanges('priority', priority ? [priority] : []);
  const category = findCategory(getUnparsedText(), context.categoryNames);
  consumeRanges('category', category ? [category] : []);
  const repeatPhrase = findRepeatPhrase(getUnparsedText(), toLocalDate(context.now, context.zone));
  consumeRanges('repeat', repeatPhrase ? [repeatPhrase] : []);
  const datePhrase = findDatePhrase(text, context, { direction: 'forward', ignoredRanges });
  consumeRanges('date', datePhrase?.ranges ?? []);

  const schedule = resolveSchedule(datePhrase, repeatPhrase, context);
  const isTimeAhead = schedule.dueAt !== null && schedule.dueAt > context.now;
  const title = maskRanges(
    text,
    parts.flatMap((part) => part.ranges),
    ' ',
  )
    .replace(/\s+/g, ' ')
    .trim();
  return {
    title: parts.length > 0 ? title.replace(LEFTOVER_PATTERN, '').trim() : title,
    schedule: isTimeAhead
      ? { ...schedule, remindAt: schedule.dueAt, remindUtcOffset: schedule.dueUtcOffset }
      : schedule,
    priority: priority?.priority ?? 'none',
    categoryName: category?.name ?? null,
    parts,
  };
}
