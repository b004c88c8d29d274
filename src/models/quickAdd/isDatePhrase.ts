import type { ParsedResult } from 'chrono-node';

/** Phrases that chrono reads as dates, but that in a title describe something else. */
const NON_DATE_PATTERN =
  /^(?:now$|for\b|(?:the\s+)?week(?:end|day)$|(?:this\s+)?(?:week|month|year)$|(?:the\s+)?(?:last|past)\b|yesterday)|\bago$/i;
const DURATION_PATTERN =
  /^(?:an?|the|half|\d+(?:\.\d+)?)\s*(?:an?\s+)?(?:[smhdwy]|(?:sec|second|min|minute|hr|hour|day|week|month|year)s?)$/i;
/** The date that follows belongs to an unsupported repeat, or is not a due date. */
const NON_DUE_PREFIX_PATTERN =
  /\b(?:(?:every|ev)!?\s+(?:\S+\s+)?|(?:until|till|ending|since)\s+)$/i;
/** Also ordinary words, so they count only at the end of the text. */
const AMBIGUOUS_WORD_PATTERN = /^(?:sun|sat|wed)$/i;
/** A quantity when a noun follows, as in "1/2 kg" and "look at 5 flats". */
const BARE_NUMBER_PATTERN = /^(?:at\s+\d\d?|\d\/\d)$/i;
/** These cannot modify a noun, unlike "Sunday" in "Sunday roast" and "9/11" in "9/11 report". */
const ADVERBIAL_PATTERN =
  /^(?:on|at|in|this|next)\s|\b(?:today|tonight|tomorrow|tmrw?)\b|\d\s?[ap]\.?m\b/i;
/** Matches the start of the text too, where a date precedes its title. */
const DATE_PREFIX_PATTERN = /(?:^[\s\0]*|\b(?:on|by|at|due|before|starting)\s+|@\s*)$/i;

/** Matches a text that starts with a word other than a preposition or a conjunction. */
export const NOUN_PATTERN =
  /^\s+(?!(?:with|to|in|at|on|for|about|re|and|or|then|if|by|from|before|after|starting|until)\b)[a-z]/i;

/** Group 1 is the context, and group 2 a number that looks like a time or a date. */
const NON_DATE_NUMBER_PATTERNS = [
  // A chapter and a verse: after a name, with an unrounded minute or in a task that is about reading.
  /(\S\s+[A-Z][a-z]+\s+)([1-9]\d?:\d[1-46-9])(?!\d|\s?[AaPp][Mm]\b)/g,
  /(^(?:[Rr]ead|[Ss]tudy|[Mm]emori[sz]e)\s+(?:\d\s+)?[A-Z][a-z]+\s+)([1-9]\d?:\d\d)(?!\d|\s?[AaPp][Mm]\b)/g,
  // A number before a day, as in "chapter 10 today", unless it follows "at" or a month.
  /((?:^|\s)(?!(?:at|by|from|@|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\s)\S+\s+)(\d\d?)(?=,?\s+(?:on\s+)?(?:today|tonight|tomorrow|tmr|this\s|next\s|sun|mon(?!th)|tue|wed|thu|fri|sat))/gi,
  // A duration, as in "5k in 22:30".
  /(\b(?:in|under)\s+)(\d\d?:\d\d)/gi,
  /(\s)([\d.]+(?=\s?[%°])|24\/7(?![\d/]))/g,
];
const DAY_WORD_PATTERN =
  /\b(?:today|tonight|tomorrow|(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?)(?:day)?)\s+$/i;

/** Replaces such numbers by letters, because chrono would merge them with an adjacent date. */
export function maskNonDateNumbers(text: string): string {
  return NON_DATE_NUMBER_PATTERNS.reduce(
    (maskedText, pattern) =>
      maskedText.replace(pattern, (match, context: string, digits: string) =>
        DAY_WORD_PATTERN.test(context) ? match : context + 'x'.repeat(digits.length),
      ),
    text,
  );
}

/** Whether a result that chrono found in `text` says when the task is due. */
export function isDatePhrase({ index, text: phrase }: ParsedResult, text: string): boolean {
  const before = text.slice(0, index);
  const after = text.slice(index + phrase.length);
  if (
    NON_DATE_PATTERN.test(phrase) ||
    DURATION_PATTERN.test(phrase) ||
    NON_DUE_PREFIX_PATTERN.test(before)
  ) {
    return false;
  }
  // A possessive, or part of an address, a path or a tag.
  if (/^(?:['’]s|[\w/@-]|\.\w)/i.test(after) || /(?:[\w/#=.-]|\S@)$/.test(before)) {
    return false;
  }
  if (AMBIGUOUS_WORD_PATTERN.test(phrase)) {
    return /^[\s\0]*$/.test(after) && !/\bthe\s+$/i.test(before);
  }
  if (!NOUN_PATTERN.test(after)) {
    return true;
  }
  return (
    !BARE_NUMBER_PATTERN.test(phrase) &&
    (ADVERBIAL_PATTERN.test(phrase) || DATE_PREFIX_PATTERN.test(before))
  );
}
