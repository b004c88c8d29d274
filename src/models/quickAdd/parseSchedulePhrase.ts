import { anchorRecurrence, getNextRuleDate } from '../recurrence';
import type { Task } from '../task';
import { getUtcOffsets, type TaskSchedule } from '../taskSchedule';
import { addDays, toInstant, toLocalWallTime } from '../time';
import { findDatePhrase, type DatePhrase } from './findDatePhrase';
import { findRepeatPhrase, type RepeatPhrase } from './findRepeatPhrase';
import { MASK_CHARACTER, maskRanges, type PhraseContext } from './PhraseContext';

export type ParsedSchedule = TaskSchedule & Pick<Task, 'recurrence'>;

/** Without a date, the task is due at the next moment that fits its time and its repeat. */
export function resolveSchedule(
  datePhrase: DatePhrase | null,
  repeatPhrase: RepeatPhrase | null,
  { now, zone }: PhraseContext,
): ParsedSchedule {
  const currentTime = toLocalWallTime(now, zone);
  const minuteOfDay = datePhrase?.minuteOfDay ?? repeatPhrase?.minuteOfDay ?? null;
  const typedDate = datePhrase?.date ?? null;
  const hasTimePassedToday =
    typedDate === null && minuteOfDay !== null && minuteOfDay <= currentTime.minuteOfDay;
  const earliestDate = addDays(currentTime.date, hasTimePassedToday ? 1 : 0);

  const recurrence =
    repeatPhrase &&
    anchorRecurrence(repeatPhrase.pattern, typedDate ?? repeatPhrase.startDate ?? earliestDate);
  let date = recurrence?.anchorDate ?? typedDate ?? (minuteOfDay === null ? null : earliestDate);
  if (recurrence !== null && typedDate === null && recurrence.anchorDate < earliestDate) {
    date = getNextRuleDate(recurrence, addDays(earliestDate, -1));
  }

  const dueAt =
    date === null || minuteOfDay === null ? null : toInstant({ date, minuteOfDay }, zone);
  const times = { dueAt, remindAt: null };
  return {
    ...times,
    ...getUtcOffsets(times, zone),
    dueDate: dueAt === null ? date : null,
    recurrence,
  };
}

/**
 * Parses a text that is only a date or a repeat, such as "9 Apr" or "every Friday at 2pm". The date
 * may be in the past. Returns null unless the whole text is understood.
 */
export function parseSchedulePhrase(text: string, context: PhraseContext): ParsedSchedule | null {
  const repeatPhrase = findRepeatPhrase(text, toLocalWallTime(context.now, context.zone).date);
  const repeatRanges = repeatPhrase ? [repeatPhrase] : [];
  const datePhrase = findDatePhrase(text, context, {
    direction: repeatPhrase ? 'forward' : 'nearest',
    ignoredRanges: repeatRanges,
  });
  const parsedRanges = [...repeatRanges, ...(datePhrase?.ranges ?? [])];
  const unparsedText = maskRanges(text, parsedRanges, MASK_CHARACTER);
  const isUnderstood =
    /^[\s\0,@]*$/.test(unparsedText) && (repeatPhrase !== null || datePhrase !== null);
  return isUnderstood ? resolveSchedule(datePhrase, repeatPhrase, context) : null;
}
