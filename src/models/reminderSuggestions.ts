import { uniqBy } from 'lodash-es';
import { getDueDate, type TaskDue } from './task';
import {
  addDays,
  HOUR_MS,
  toInstant,
  toLocalDate,
  type CalendarDate,
  type Instant,
  type TimeZone,
} from './time';

interface ReminderSuggestion {
  name: 'atDueTime' | 'hourBefore' | 'onDueDate' | 'inOneHour' | 'thisEvening' | 'tomorrowMorning';
  instant: Instant;
}

const MORNING_HOUR = 9;
const EVENING_HOUR = 18;

/** Returns distinct future instants, those that relate to the due date first. */
export function listReminderSuggestions(
  due: TaskDue,
  now: Instant,
  zone: TimeZone,
): ReminderSuggestion[] {
  const today = toLocalDate(now, zone);
  const dueDate = getDueDate(due, zone);
  const getInstant = (date: CalendarDate, hour: number): Instant =>
    toInstant({ date, minuteOfDay: hour * 60 }, zone);
  const suggestions: ReminderSuggestion[] = [];
  if (due.dueAt !== null) {
    suggestions.push(
      { name: 'atDueTime', instant: due.dueAt },
      { name: 'hourBefore', instant: due.dueAt - HOUR_MS },
    );
  } else if (dueDate !== null) {
    suggestions.push({ name: 'onDueDate', instant: getInstant(dueDate, MORNING_HOUR) });
  }
  suggestions.push(
    { name: 'inOneHour', instant: now + HOUR_MS },
    { name: 'thisEvening', instant: getInstant(today, EVENING_HOUR) },
    { name: 'tomorrowMorning', instant: getInstant(addDays(today, 1), MORNING_HOUR) },
  );
  return uniqBy(suggestions, 'instant').filter(({ instant }) => instant > now);
}
