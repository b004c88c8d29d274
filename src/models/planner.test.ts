import { getPaceLevel } from './planner';

describe('getPaceLevel', () => {
  it.each([
    { mood: null, usualEffort: null, expectedLevel: 3 },
    { mood: 5, usualEffort: null, expectedLevel: 5 },
    { mood: 5, usualEffort: 0, expectedLevel: 1 },
    { mood: 4, usualEffort: 5, expectedLevel: 3 },
    { mood: 1, usualEffort: 9, expectedLevel: 1 },
  ] as const)(
    'is $expectedLevel for mood $mood and usualEffort $usualEffort',
    ({ mood, usualEffort, expectedLevel }) => {
      expect(getPaceLevel({ mood, usualEffort, completedEffort: 0 })).toBe(expectedLevel);
    },
  );
});
