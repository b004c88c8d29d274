import { sortBy } from 'lodash-es';
import type { RecordSet } from '../backup/RecordSet';
import type { Mood } from '../mood';
import { getTagKey } from '../tags';
import { getDueDate } from '../task';
import type { CalendarDate, TimeZone } from '../time';
import { ImportError, MAX_UNKNOWN_MOOD_COUNT } from './ImportError';
import type { ParsedImport } from './ParsedImport';

export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface UnknownMood {
  name: string;
  checkInCount: number;
}

/** The step that the user chose for each `UnknownMood.name`. */
export type MoodMapping = ReadonlyMap<string, Mood>;

export function findDateRange(records: RecordSet, zone: TimeZone): DateRange | null {
  const dates = [
    ...records.checkIns.map((checkIn) => checkIn.localDate),
    ...records.journalEntries.map((entry) => entry.localDate),
    ...records.plans.map((plan) => plan.date),
    ...records.tasks.flatMap((task) => task.completedDate ?? getDueDate(task, zone) ?? []),
  ];
  if (dates.length === 0) {
    return null;
  }
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** Lists the names that the check-ins of `parsed` use, ignoring case, the most used first. */
export function listUnknownMoods({ records, unknownMoodNames }: ParsedImport): UnknownMood[] {
  const moodsByKey = new Map<string, UnknownMood>();
  for (const { id } of records.checkIns) {
    const name = unknownMoodNames.get(id);
    if (name !== undefined) {
      const mood = moodsByKey.get(getTagKey(name)) ?? { name, checkInCount: 0 };
      moodsByKey.set(getTagKey(name), { ...mood, checkInCount: mood.checkInCount + 1 });
    }
  }
  if (moodsByKey.size > MAX_UNKNOWN_MOOD_COUNT) {
    throw new ImportError('tooManyMoods', { limit: MAX_UNKNOWN_MOOD_COUNT });
  }
  return sortBy([...moodsByKey.values()], (mood) => -mood.checkInCount);
}

export function applyMoodMapping(
  { records, unknownMoodNames }: ParsedImport,
  mapping: MoodMapping,
): RecordSet {
  const moodsByKey = new Map([...mapping].map(([name, mood]) => [getTagKey(name), mood]));
  const checkIns = records.checkIns.map((checkIn) => {
    const name = unknownMoodNames.get(checkIn.id);
    const mood = name === undefined ? checkIn.mood : moodsByKey.get(getTagKey(name));
    if (mood === undefined) {
      throw new Error(`mapping has no mood for name=${name}`);
    }
    return { ...checkIn, mood };
  });
  return { ...records, checkIns };
}
