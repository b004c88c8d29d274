import { sum, times } from 'lodash-es';
import type { CheckIn } from '../../src/models/checkIn';
import type { JournalEntry } from '../../src/models/journalEntry';
import { roundToMood, type Mood } from '../../src/models/mood';
import type { Draft } from '../../src/models/record';
import { PRIORITIES, type Task } from '../../src/models/task';
import { addDays, DAY_MS, type LocalMoment } from '../../src/models/time';
import {
  FEELINGS_BY_MOOD,
  INFLUENCE_PROBABILITIES,
  NOTES_BY_MOOD,
  RECENT_MOODS,
} from './content/checkInContent';
import { ENTRY_SENTENCES, ENTRY_TITLES, SYLLABLES } from './content/journalContent';
import { TASK_NOTES, TASK_TEMPLATES } from './content/taskTemplates';
import type { Random } from './createRandom';
import {
  buildCheckIn,
  buildCompletion,
  buildEntry,
  buildPlan,
  buildTask,
  getMoment,
} from './sampleBuilders';
import { mergeSampleData, type SampleContext, type SampleData } from './SampleData';

export interface HistoryCounts {
  dayCount: number;
  completedTaskCount: number;
  openTaskCount: number;
  checkInCount: number;
  entryCount: number;
}

interface Day {
  dayOffset: number;
  mood: Mood;
}

/** Today and yesterday are hand-written. */
const LATEST_DAY_OFFSET = -2;
const MAX_PLAN_ITEM_COUNT = 6;
const MAX_PARAGRAPH_COUNT = 30;
const NEW_WORDS_PER_PARAGRAPH = 8;
const TASK_WEIGHTS_BY_MOOD: Record<Mood, number> = { 1: 2, 2: 4, 3: 6, 4: 8, 5: 9 };

/** Splits `total` into integers that are proportional to `weights` and sum to `total`. */
function apportionTotal(total: number, weights: number[]): number[] {
  const share = total / sum(weights);
  let cumulativeWeight = 0;
  return weights.map((weight) => {
    const previousTotal = Math.round(cumulativeWeight * share);
    cumulativeWeight += weight;
    return Math.round(cumulativeWeight * share) - previousTotal;
  });
}

/** Before the hand-written month, mood is a random walk that reverts to its mean. */
function generateDays(random: Random, dayCount: number): Day[] {
  let deviation = 0;
  return times(dayCount).flatMap((index) => {
    deviation = 0.6 * deviation + 2.8 * (random.nextFraction() - 0.5);
    const mood = index < RECENT_MOODS.length ? RECENT_MOODS[index] : roundToMood(3.5 + deviation);
    return mood ? [{ dayOffset: LATEST_DAY_OFFSET - index, mood }] : [];
  });
}

function pickMoment(context: SampleContext, day: Day, earliestHour: number): LocalMoment {
  return getMoment(context, day.dayOffset, context.random.nextInteger(earliestHour * 60, 22 * 60));
}

function generateTaskDetails(random: Random): Partial<Task> {
  return {
    priority: random.nextBoolean(0.35) ? random.pickItem(PRIORITIES) : 'none',
    notes: random.nextBoolean(0.2) ? random.pickItem(TASK_NOTES) : '',
  };
}

function generateCompletedTasks(context: SampleContext, day: Day, count: number): Draft<Task>[] {
  const { random } = context;
  return random.pickItems(TASK_TEMPLATES, count).map((template, index) => {
    const moment = pickMoment(context, day, 8);
    return buildTask(`${moment.localDate}/${index}`, {
      ...template,
      ...generateTaskDetails(random),
      ...buildCompletion(moment),
      dueDate: random.nextBoolean(0.5) ? moment.localDate : null,
      createdAt: moment.at - random.nextInteger(1, 10) * DAY_MS,
    });
  });
}

/** A few open tasks repeat with a daily reminder, some have a time, and most have a date or none. */
function generateSchedule(context: SampleContext): Partial<Task> {
  const { today, random } = context;
  const isRepeating = random.nextBoolean(0.03);
  const dayOffset = isRepeating ? 1 : random.nextInteger(-10, 120);
  if (!isRepeating && random.nextBoolean(0.9)) {
    return { dueDate: random.nextBoolean(0.6) ? addDays(today, dayOffset) : null };
  }
  const { at, utcOffset, localDate } = getMoment(
    context,
    dayOffset,
    random.nextInteger(8, 20) * 60,
  );
  return {
    dueAt: at,
    dueUtcOffset: utcOffset,
    remindAt: at,
    remindUtcOffset: utcOffset,
    recurrence: isRepeating
      ? { frequency: 'daily', interval: 1, weekdays: [], anchorDate: localDate }
      : null,
  };
}

function generateOpenTasks(context: SampleContext, count: number): Draft<Task>[] {
  const { now, random } = context;
  return random.pickItems(TASK_TEMPLATES, count).map((template, index) =>
    buildTask(`open/${index}`, {
      ...template,
      ...generateTaskDetails(random),
      ...generateSchedule(context),
      createdAt: now - random.nextInteger(11, 400) * DAY_MS,
    }),
  );
}

function generateCheckIn(context: SampleContext, day: Day, index: number): Draft<CheckIn> {
  const { random } = context;
  const moment = pickMoment(context, day, 7);
  const mood = index < 2 ? day.mood : roundToMood(day.mood + random.nextInteger(-1, 1));
  return buildCheckIn(`${moment.localDate}/${index}`, moment, {
    mood,
    feelings: random.pickItems(FEELINGS_BY_MOOD[mood], random.nextInteger(1, 2)),
    influences: Object.entries(INFLUENCE_PROBABILITIES)
      .filter(([, probabilities]) => random.nextBoolean(probabilities[mood]))
      .map(([influence]) => influence),
    note: random.nextBoolean(0.25) ? random.pickItem(NOTES_BY_MOOD[mood]) : '',
  });
}

/**
 * An entry's search text holds its distinct words. The fixed sentences repeat theirs far more than
 * real writing does, so each paragraph ends with invented ones.
 */
function generateParagraph(random: Random): string {
  const sentences = random.pickItems(ENTRY_SENTENCES, random.nextInteger(2, 6));
  const newWords = times(NEW_WORDS_PER_PARAGRAPH, () => random.pickItems(SYLLABLES, 3).join(''));
  return `<p>${sentences.join(' ')} New words from the phrasebook: ${newWords.join(', ')}.</p>`;
}

/** Most entries are a few paragraphs, and a few are essays. */
function generateBody(random: Random): string {
  const paragraphCount = 1 + Math.floor(MAX_PARAGRAPH_COUNT * random.nextFraction() ** 3);
  return times(paragraphCount, () => generateParagraph(random)).join('<br>');
}

function generateEntry(
  context: SampleContext,
  day: Day,
  index: number,
  { tasks, checkIns }: Pick<SampleData, 'tasks' | 'checkIns'>,
): Draft<JournalEntry> {
  const { random } = context;
  const moment = pickMoment(context, day, 19);
  const pickLinks = (records: { id: string }[]): string[] =>
    records.length > 0 && random.nextBoolean(0.3) ? [random.pickItem(records).id] : [];
  return buildEntry(`${moment.localDate}/${index}`, moment, {
    title: random.pickItem(ENTRY_TITLES),
    body: generateBody(random),
    linkedTaskIds: pickLinks(tasks),
    linkedCheckInIds: pickLinks(checkIns),
  });
}

/** Generates exactly `counts`. A day's records are keyed `<date>/<index>`. */
export function generateHistory(context: SampleContext, counts: HistoryCounts): SampleData {
  const days = generateDays(context.random, counts.dayCount);
  const equalWeights = days.map(() => 1);
  const taskWeights = days.map((day) => TASK_WEIGHTS_BY_MOOD[day.mood]);
  const taskCounts = apportionTotal(counts.completedTaskCount, taskWeights);
  const checkInCounts = apportionTotal(counts.checkInCount, equalWeights);
  const entryCounts = apportionTotal(counts.entryCount, equalWeights);

  const dailyData = days.map((day, dayIndex) => {
    const tasks = generateCompletedTasks(context, day, taskCounts[dayIndex] ?? 0);
    const checkIns = times(checkInCounts[dayIndex] ?? 0, (index) =>
      generateCheckIn(context, day, index),
    );
    const journalEntries = times(entryCounts[dayIndex] ?? 0, (index) =>
      generateEntry(context, day, index, { tasks, checkIns }),
    );
    const plan = buildPlan(
      getMoment(context, day.dayOffset, 7 * 60),
      tasks.slice(0, MAX_PLAN_ITEM_COUNT),
    );
    return { tasks, checkIns, journalEntries, ...plan };
  });
  return mergeSampleData([
    ...dailyData,
    { tasks: generateOpenTasks(context, counts.openTaskCount) },
  ]);
}
