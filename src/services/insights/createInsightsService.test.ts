import { times } from 'lodash-es';
import { buildCheckIn, buildDoneTask, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { checkInTable } from '../../db/tables/checkInTable';
import { taskTable } from '../../db/tables/taskTables';
import type { CheckIn } from '../../models/checkIn';
import type { InsightPeriod } from '../../models/insights/period';
import type { Mood } from '../../models/mood';
import type { Effort, Task } from '../../models/task';
import { DAY_MS } from '../../models/time';

function buildPastCheckIn(daysAgo: number, mood: Mood, fields: Partial<CheckIn> = {}) {
  return buildCheckIn({ at: START_TIME - daysAgo * DAY_MS, mood, ...fields });
}

function buildPastTasks(daysAgo: number, efforts: Effort[]) {
  return efforts.map((effort) =>
    buildDoneTask({ completedAt: START_TIME - daysAgo * DAY_MS, effort }),
  );
}

async function getInsights(
  checkIns: CheckIn[],
  period: Partial<InsightPeriod> = {},
  tasks: Task[] = [],
) {
  const app = await createTestApp();
  await app.insert(checkInTable, checkIns);
  await app.insert(taskTable, tasks);
  return app.insights.getInsights({ range: 'month', periodsAgo: 0, ...period }, START_DATE);
}

it('has no statistic without check-ins', async () => {
  expect(await getInsights([])).toMatchObject({
    firstCheckInDate: null,
    totals: { checkInCount: 0 },
    trend: [],
    influences: [],
    feelings: [],
    pace: times(5, () => ({ usualEffortPoints: null })),
  });
});

describe('totals', () => {
  const checkIns = [
    buildPastCheckIn(0, 5),
    buildPastCheckIn(0, 2),
    buildPastCheckIn(6, 5),
    buildPastCheckIn(7, 1),
    buildPastCheckIn(1, 3, { deletedAt: START_TIME }),
  ];

  it('count the live check-ins of the last seven days', async () => {
    expect(await getInsights(checkIns, { range: 'week' })).toMatchObject({
      interval: { startDate: '2027-01-05', endDate: '2027-01-11' },
      totals: { checkInCount: 3, moodSum: 12 },
      moodCounts: [
        { mood: 2, checkInCount: 1 },
        { mood: 5, checkInCount: 2 },
      ],
    });
  });

  it('count the week before without overlap', async () => {
    expect(await getInsights(checkIns, { range: 'week', periodsAgo: 1 })).toMatchObject({
      interval: { startDate: '2026-12-29', endDate: '2027-01-04' },
      totals: { checkInCount: 1, moodSum: 1 },
    });
  });
});

describe('trend', () => {
  it('has the unsmoothed average of each day in a week', async () => {
    const checkIns = [buildPastCheckIn(6, 1), buildPastCheckIn(3, 3), buildPastCheckIn(3, 4)];

    expect((await getInsights(checkIns, { range: 'week' })).trend).toEqual([
      { position: 0, averageMood: 1, smoothedMood: 1 },
      { position: 0.5, averageMood: 3.5, smoothedMood: 3.5 },
    ]);
  });

  it('smooths a month over two days on each side', async () => {
    const checkIns = [buildPastCheckIn(3, 1), buildPastCheckIn(2, 3), buildPastCheckIn(0, 5)];

    const { trend } = await getInsights(checkIns);

    expect(trend.map(({ smoothedMood }) => smoothedMood)).toEqual([2, 3, 4]);
  });

  it('averages the check-ins of each week in a year', async () => {
    const checkIns = [
      buildPastCheckIn(364, 2),
      buildPastCheckIn(6, 1),
      buildPastCheckIn(0, 4),
      buildPastCheckIn(0, 4),
    ];

    expect((await getInsights(checkIns, { range: 'year' })).trend).toMatchObject([
      { position: 0, averageMood: 2 },
      { position: 1, averageMood: 3 },
    ]);
  });
});

describe('influences', () => {
  function buildWithInfluences(moods: Mood[], influences: string[]) {
    return moods.map((mood) => buildPastCheckIn(1, mood, { influences }));
  }

  it('compare the average mood with and without each one, ignoring case', async () => {
    const { influences } = await getInsights([
      ...buildWithInfluences([5, 5, 4], ['Exercise']),
      ...buildWithInfluences([4, 2], ['exercise']),
      ...buildWithInfluences([3, 3, 2, 2, 2, 3], ['Work']),
    ]);

    expect(influences).toEqual([
      { tag: 'Work', withCount: 6, withoutCount: 5, moodDifference: 2.5 - 4 },
      { tag: 'Exercise', withCount: 5, withoutCount: 6, moodDifference: 4 - 2.5 },
    ]);
  });

  it.each([
    [4, 9],
    [9, 4],
  ])('are left out with %i check-ins with it and %i without', async (withCount, withoutCount) => {
    const { influences } = await getInsights([
      ...buildWithInfluences(
        times(withCount, () => 5),
        ['Exercise'],
      ),
      ...buildWithInfluences(
        times(withoutCount, () => 2),
        [],
      ),
    ]);

    expect(influences).toEqual([]);
  });
});

it('lists feelings by frequency with the moods that came with them', async () => {
  const { feelings } = await getInsights([
    buildPastCheckIn(1, 5, { feelings: ['Calm', 'Tired'] }),
    buildPastCheckIn(2, 2, { feelings: ['Tired'] }),
    buildPastCheckIn(30, 1, { feelings: ['Calm'] }),
  ]);

  expect(feelings).toEqual([
    { tag: 'Tired', checkInCount: 2, moodSum: 7 },
    { tag: 'Calm', checkInCount: 1, moodSum: 5 },
  ]);
});

describe('pace', () => {
  // Days 5 to 1 finish 9, 5, 4, 0 and 1 points.
  const tasks = [
    ...buildPastTasks(5, ['large', 'large', 'large']),
    ...buildPastTasks(4, ['large', 'medium']),
    ...buildPastTasks(3, ['large', 'small']),
    ...buildPastTasks(1, ['small']),
  ];

  async function getGoodDayPace(daysAgo: number[]) {
    const checkIns = daysAgo.map((dayCount) => buildPastCheckIn(dayCount, 4));
    return (await getInsights(checkIns, { range: 'week' }, tasks)).pace[3];
  }

  it('is the median effort finished on the days of a mood', async () => {
    expect(await getGoodDayPace([1, 2, 3, 4, 5])).toEqual({
      mood: 4,
      dayCount: 5,
      usualEffortPoints: 4,
    });
  });

  it('needs five days, and today is not one of them', async () => {
    expect(await getGoodDayPace([0, 1, 2, 3, 4])).toEqual({
      mood: 4,
      dayCount: 4,
      usualEffortPoints: null,
    });
  });

  it('ignores the days before the first completed task', async () => {
    expect(await getGoodDayPace(times(40))).toMatchObject({ dayCount: 5, usualEffortPoints: 4 });
  });
});

it('colours each day by its rounded average mood', async () => {
  const app = await createTestApp();
  await app.insert(checkInTable, [
    buildPastCheckIn(0, 2),
    buildPastCheckIn(0, 5),
    buildPastCheckIn(2, 1),
    buildPastCheckIn(3, 5),
  ]);

  const moodByDate = await app.insights.getMoodByDate({
    startDate: '2027-01-09',
    endDate: START_DATE,
  });

  expect(moodByDate).toEqual({ '2027-01-09': 1, '2027-01-11': 4 });
});
