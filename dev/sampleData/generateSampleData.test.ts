import { meanBy, partition } from 'lodash-es';
import { isOverdue, sumEffortPoints } from '../../src/models/task';
import { getPlanId } from '../../src/models/plan';
import { createTimeZone } from '../fakes/createTimeZone';
import { generateSampleData } from './generateSampleData';

const zone = createTimeZone('Europe/London');
const NOW = Date.parse('2027-01-11T10:00:00Z');

const generateSample = (options = {}) =>
  generateSampleData({ size: 'month', seed: 1, now: NOW, zone, ...options });

it('returns the same records for the same seed', () => {
  expect(generateSample()).toEqual(generateSample());
  expect(generateSample()).not.toEqual(generateSample({ seed: 2 }));
});

it('plans five tasks for today, with two done and one overdue', () => {
  const { planItems, tasks } = generateSample();
  const plannedTasks = planItems
    .filter(({ planId }) => planId === getPlanId('2027-01-11'))
    .map(({ taskId }) => tasks.find(({ id }) => id === taskId));

  expect(plannedTasks.map(({ status }) => status)).toEqual([
    'open',
    'open',
    'open',
    'done',
    'done',
  ]);
  expect(plannedTasks.filter((task) => isOverdue(task, NOW, zone))).toHaveLength(1);
  expect(sumEffortPoints(plannedTasks)).toBe(9);
});

it('records nothing in the future just after midnight', () => {
  const now = Date.parse('2027-01-11T00:05:00Z');
  const { tasks, checkIns, journalEntries } = generateSample({ now });
  const instants = [
    ...tasks.map(({ completedAt, createdAt }) => completedAt ?? createdAt),
    ...checkIns.map(({ at }) => at),
    ...journalEntries.map(({ writtenAt }) => writtenAt),
  ];
  expect(Math.max(...instants)).toBeLessThanOrEqual(now);
});

it('links entries only to records of the sample', () => {
  const { tasks, checkIns, journalEntries } = generateSample();
  const linkedIds = journalEntries.flatMap((entry) => [
    ...entry.linkedTaskIds,
    ...entry.linkedCheckInIds,
  ]);
  expect([...tasks, ...checkIns].map(({ id }) => id)).toEqual(expect.arrayContaining(linkedIds));
});

it.each([
  ['Exercise', 1],
  ['Friends', 1],
  ['Work', -1],
  ['Money', -1],
])('correlates %s with mood, with sign %i', (influence, expectedSign) => {
  const [matching, others] = partition(generateSample().checkIns, ({ influences }) =>
    influences.includes(influence),
  );
  expect(matching.length).toBeGreaterThanOrEqual(5);
  expect(Math.sign(meanBy(matching, 'mood') - meanBy(others, 'mood'))).toBe(expectedSign);
});

it('generates the stated record counts for ten years, with distinct ids', () => {
  const { tasks, checkIns, journalEntries } = generateSample({ size: 'tenYears' });
  const counts = [tasks, checkIns, journalEntries].map(
    (records) => new Set(records.map(({ id }) => id)).size,
  );
  expect(counts).toEqual([20_000, 10_000, 3650]);
});
