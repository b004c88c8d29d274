import type { Instant, TimeZone } from '../time';

export interface PhraseContext {
  now: Instant;
  zone: TimeZone;
  /** Whether `3/4` is 3 April. */
  isDayFirst: boolean;
}

/** Characters `start` to `end` (exclusive) of the parsed text. */
export interface TextRange {
  start: number;
  end: number;
}

const SAMPLE_DATE = { instant: Date.UTC(2000, 10, 22), day: '22', month: '11' };

export function isDayFirstLocale(languageTag: string): boolean {
  const text = new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'numeric',
    timeZone: 'UTC',
  }).format(SAMPLE_DATE.instant);
  return text.indexOf(SAMPLE_DATE.day) <= text.indexOf(SAMPLE_DATE.month);
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

/** Overwrites `ranges` with `filler`, so that every other character keeps its index. */
export function maskRanges(text: string, ranges: readonly TextRange[], filler: string): string {
  return ranges.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + filler.repeat(end - start) + masked.slice(end),
    text,
  );
}

/** A filler that no pattern matches, and that keeps the words on either side from joining. */
export const MASK_CHARACTER = '\u0000';
