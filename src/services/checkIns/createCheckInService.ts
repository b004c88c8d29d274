import { isEmpty } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import {
  findLatestCheckInOn,
  listCheckIns,
  type CheckInCursor,
} from '../../db/repositories/checkInRepository';
import { listTagUsages } from '../../db/repositories/insightsRepository';
import {
  deleteRecords,
  eraseRecords,
  findRecord,
  saveRecords,
  undeleteRecords,
} from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { EMPTY_CHECK_IN, type CheckIn, type CheckInFields } from '../../models/checkIn';
import type { Mood } from '../../models/mood';
import type { Page } from '../../models/page';
import { createId, type Draft } from '../../models/record';
import { removeDuplicateTags, type TagKind, type TagUsage } from '../../models/tags';
import {
  addDays,
  SECOND_MS,
  toCalendarDate,
  toLocalDate,
  type CalendarDate,
} from '../../models/time';
import type { ServiceContext } from '../ServiceContext';

const TAG_HISTORY_DAY_COUNT = 365;
const CORRECTION_WINDOW_MS = 10 * SECOND_MS;

export type NewCheckIn = Pick<CheckIn, 'mood'> & Partial<CheckInFields>;

export interface CheckInService {
  /** `at` defaults to now, and `utcOffset` to the device's offset at that time. */
  createCheckIn(fields: NewCheckIn): Promise<CheckIn>;
  /**
   * Saves a check-in with only a mood. A second call within ten seconds is a double tap or a
   * correction, and changes the same check-in unless that has been edited since.
   */
  logMood(mood: Mood): Promise<CheckIn>;
  /**
   * Writes `changes` over the stored check-in, so that fields synced since `original` was read are
   * kept. When it was deleted in the meantime, it is saved again from `original`.
   */
  updateCheckIn(original: CheckIn, changes: Partial<CheckInFields>): Promise<CheckIn>;
  deleteCheckIn(id: string): Promise<void>;
  undeleteCheckIn(id: string): Promise<void>;
  /** Undoes `logMood`. The check-in is restorable only when it has a note or a tag. */
  discardCheckIn(id: string): Promise<void>;
  getCheckIn(id: string): Promise<CheckIn | null>;
  getLatestCheckInOn(date: CalendarDate): Promise<CheckIn | null>;
  /** Lists the newest first. */
  listCheckIns(cursor: CheckInCursor | null): Promise<Page<CheckIn, CheckInCursor>>;
  /** Lists the tags of the past year's check-ins, the most used first. */
  listRecentTags(): Promise<Record<TagKind, TagUsage[]>>;
}

async function saveCheckIn(transaction: Transaction, draft: Draft<CheckIn>): Promise<CheckIn> {
  const [checkIn] = await saveRecords(transaction, checkInTable, [
    {
      ...draft,
      feelings: removeDuplicateTags(draft.feelings),
      influences: removeDuplicateTags(draft.influences),
      note: draft.note.trim(),
      localDate: toCalendarDate(draft.at, draft.utcOffset),
    },
  ]);
  return checkIn as CheckIn;
}

function hasDetails({ note, feelings, influences }: CheckIn): boolean {
  return note !== '' || feelings.length > 0 || influences.length > 0;
}

export function createCheckInService({ database, device }: ServiceContext): CheckInService {
  const { clock } = device;
  let lastLogged: CheckIn | null = null;

  function insertCheckIn(transaction: Transaction, fields: NewCheckIn): Promise<CheckIn> {
    const { at = transaction.now, utcOffset = clock.getUtcOffset(at) } = fields;
    const draft = { ...EMPTY_CHECK_IN, ...fields, id: createId(), at, utcOffset };
    return saveCheckIn(transaction, draft);
  }

  async function logMood(transaction: Transaction, mood: Mood): Promise<CheckIn> {
    const previous = lastLogged && (await findRecord(transaction, checkInTable, lastLogged.id));
    const isCorrection =
      previous !== null &&
      previous.updatedAt === lastLogged?.updatedAt &&
      Math.abs(transaction.now - previous.at) < CORRECTION_WINDOW_MS;
    lastLogged = isCorrection
      ? await saveCheckIn(transaction, { ...previous, mood })
      : await insertCheckIn(transaction, { mood });
    return lastLogged;
  }

  return {
    createCheckIn: (fields) =>
      database.runTransaction((transaction) => insertCheckIn(transaction, fields)),
    logMood: (mood) => database.runTransaction((transaction) => logMood(transaction, mood)),
    updateCheckIn: (original, changes) =>
      database.runTransaction(async (transaction) => {
        const stored = await findRecord(transaction, checkInTable, original.id);
        return stored !== null && isEmpty(changes)
          ? stored
          : saveCheckIn(transaction, { ...(stored ?? original), ...changes });
      }),
    deleteCheckIn: (id) =>
      database.runTransaction((transaction) => deleteRecords(transaction, checkInTable, [id])),
    undeleteCheckIn: (id) =>
      database.runTransaction((transaction) => undeleteRecords(transaction, checkInTable, [id])),
    discardCheckIn: (id) =>
      database.runTransaction(async (transaction) => {
        const checkIn = await findRecord(transaction, checkInTable, id);
        await deleteRecords(transaction, checkInTable, [id]);
        if (checkIn !== null && !hasDetails(checkIn)) {
          await eraseRecords(transaction, checkInTable, [id]);
        }
      }),
    getCheckIn: (id) => findRecord(database, checkInTable, id),
    getLatestCheckInOn: (date) => findLatestCheckInOn(database, date),
    listCheckIns: (cursor) => listCheckIns(database, cursor),
    async listRecentTags() {
      const endDate = toLocalDate(clock.getTime(), clock);
      const interval = { startDate: addDays(endDate, -TAG_HISTORY_DAY_COUNT), endDate };
      const [feelings, influences] = await Promise.all([
        listTagUsages(database, 'feelings', interval),
        listTagUsages(database, 'influences', interval),
      ]);
      return { feelings, influences };
    },
  };
}
