import { times } from 'lodash-es';
import { buildCheckIn, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { eraseRecords } from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { PAGE_SIZE } from '../../models/page';
import { DAY_MS, MINUTE_MS, SECOND_MS, toWallTime } from '../../models/time';

describe('createCheckIn', () => {
  it('keeps the day and time of a check-in after travel', async () => {
    const startTime = Date.parse('2027-03-03T23:30:00-05:00');
    const app = await createTestApp({ startTime, timeZone: 'America/New_York' });
    const created = await app.checkIns.createCheckIn({ mood: 4 });

    app.device.clock.setTimeZone('Europe/Berlin');
    const edited = await app.checkIns.updateCheckIn(created, { note: 'Landed' });

    expect(edited.localDate).toBe('2027-03-03');
    expect(toWallTime(edited.at, edited.utcOffset).minuteOfDay).toBe(23 * 60 + 30);
  });

  it('stores a tag once, whatever its case', async () => {
    const { checkIns } = await createTestApp();

    const checkIn = await checkIns.createCheckIn({ mood: 4, feelings: ['Ému', ' éMU ', 'Calm'] });

    expect(checkIn.feelings).toEqual(['Ému', 'Calm']);
  });

  it.each([
    ['a note over 1000 characters', { note: 'a'.repeat(1001) }],
    ['a tag over 40 characters', { feelings: ['a'.repeat(41)] }],
    ['more than 50 influences', { influences: times(51, String) }],
  ])('rejects %s', async (_name, fields) => {
    const { checkIns } = await createTestApp();

    await expect(checkIns.createCheckIn({ mood: 3, ...fields })).rejects.toThrow();

    expect((await checkIns.listCheckIns(null)).items).toEqual([]);
  });
});

describe('logMood', () => {
  it('stores one check-in for a double tap', async () => {
    const { checkIns } = await createTestApp();

    await Promise.all([checkIns.logMood(4), checkIns.logMood(4)]);

    expect((await checkIns.listCheckIns(null)).items).toHaveLength(1);
  });

  it('corrects the mood that was logged a moment ago', async () => {
    const { checkIns, device } = await createTestApp();
    await checkIns.logMood(2);
    device.clock.advance(3 * SECOND_MS);

    await checkIns.logMood(4);

    expect((await checkIns.listCheckIns(null)).items).toMatchObject([{ mood: 4, at: START_TIME }]);
  });

  it('creates another check-in after the correction window', async () => {
    const { checkIns, device } = await createTestApp();
    await checkIns.logMood(2);
    device.clock.advance(MINUTE_MS);

    await checkIns.logMood(4);

    expect((await checkIns.listCheckIns(null)).items).toMatchObject([{ mood: 4 }, { mood: 2 }]);
  });

  it('does not change a check-in that has details', async () => {
    const { checkIns } = await createTestApp();
    const { id } = await checkIns.updateCheckIn(await checkIns.logMood(2), { note: 'Long day' });

    await checkIns.logMood(4);

    expect(await checkIns.getCheckIn(id)).toMatchObject({ mood: 2 });
  });

  it('does not restore a discarded check-in', async () => {
    const { checkIns } = await createTestApp();
    const { id } = await checkIns.logMood(2);
    await checkIns.discardCheckIn(id);

    await checkIns.logMood(4);
    await checkIns.undeleteCheckIn(id);

    expect(await checkIns.getCheckIn(id)).toBeNull();
  });
});

describe('discardCheckIn', () => {
  it('leaves a check-in that has a note restorable', async () => {
    const { checkIns } = await createTestApp();
    const checkIn = await checkIns.logMood(2);
    await checkIns.updateCheckIn(checkIn, { note: 'Added before Undo' });

    await checkIns.discardCheckIn(checkIn.id);
    await checkIns.undeleteCheckIn(checkIn.id);

    expect(await checkIns.getCheckIn(checkIn.id)).toMatchObject({ note: 'Added before Undo' });
  });
});

describe('updateCheckIn', () => {
  it('keeps updatedAt without changes, so that an edit from another device still wins', async () => {
    const { checkIns, device } = await createTestApp();
    const checkIn = await checkIns.createCheckIn({ mood: 4 });
    device.clock.advance(MINUTE_MS);

    await checkIns.updateCheckIn(checkIn, {});

    expect(await checkIns.getCheckIn(checkIn.id)).toMatchObject({ updatedAt: checkIn.updatedAt });
  });

  it('moves the check-in to the day of its new time', async () => {
    const { checkIns } = await createTestApp();
    const checkIn = await checkIns.createCheckIn({ mood: 4 });

    await checkIns.updateCheckIn(checkIn, { at: START_TIME - DAY_MS });

    expect(await checkIns.getLatestCheckInOn(START_DATE)).toBeNull();
    expect(await checkIns.getLatestCheckInOn('2027-01-10')).toMatchObject({ id: checkIn.id });
  });

  it('keeps a field that changed while the editor was open', async () => {
    const app = await createTestApp();
    const original = await app.checkIns.createCheckIn({ mood: 4 });
    await app.insert(checkInTable, [{ ...original, note: 'From the tablet' }]);

    const saved = await app.checkIns.updateCheckIn(original, { mood: 5 });

    expect(saved).toMatchObject({ mood: 5, note: 'From the tablet' });
  });

  it('saves an edit of a check-in that was erased while the editor was open', async () => {
    const { checkIns, database } = await createTestApp();
    const original = await checkIns.createCheckIn({ mood: 4, feelings: ['Calm'] });
    await checkIns.deleteCheckIn(original.id);
    await database.runTransaction((transaction) =>
      eraseRecords(transaction, checkInTable, [original.id]),
    );

    await checkIns.updateCheckIn(original, { note: 'Still here' });

    expect(await checkIns.getCheckIn(original.id)).toMatchObject({
      feelings: ['Calm'],
      note: 'Still here',
    });
  });
});

it('restores a deleted check-in with its content', async () => {
  const { checkIns } = await createTestApp();
  const { id } = await checkIns.createCheckIn({ mood: 2, note: 'Long day' });
  await checkIns.deleteCheckIn(id);

  await checkIns.undeleteCheckIn(id);

  expect(await checkIns.getCheckIn(id)).toMatchObject({ mood: 2, note: 'Long day' });
});

it('pages through check-ins that share one time', async () => {
  const app = await createTestApp();
  await app.insert(
    checkInTable,
    times(PAGE_SIZE + 3, () => buildCheckIn()),
  );

  const firstPage = await app.checkIns.listCheckIns(null);
  const lastPage = await app.checkIns.listCheckIns(firstPage.nextCursor);

  const ids = new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id));
  expect(ids.size).toBe(PAGE_SIZE + 3);
  expect(lastPage.nextCursor).toBeNull();
});

it('suggests the tags of earlier check-ins under their most used spelling', async () => {
  const app = await createTestApp();
  const tagLists = [['Choir'], ['choir'], ['Choir', 'Sleep']];
  await app.insert(
    checkInTable,
    tagLists.map((influences) => buildCheckIn({ influences })),
  );

  const { influences } = await app.checkIns.listRecentTags();

  expect(influences).toMatchObject([
    { tag: 'Choir', checkInCount: 3 },
    { tag: 'Sleep', checkInCount: 1 },
  ]);
});
