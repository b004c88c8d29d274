import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createHealth } from './createHealth';

function createHealthWithSample(sample) {
  return createHealth(createNativeStub({ getLatestStateOfMind: async () => sample }));
}

test('is unsupported without the native module', async () => {
  expect(await createHealth(null).isSupported()).toBe(false);
  expect(await createHealth(null).getLatestStateOfMind()).toBeNull();
});

test.each([
  [1, false, 'veryUnpleasant', 'momentary'],
  [4, true, 'neutral', 'daily'],
  [7, true, 'veryPleasant', 'daily'],
])('maps valence classification %i', async (valenceClassification, isDailyMood, label, kind) => {
  const health = createHealthWithSample({
    valence: 0.2,
    valenceClassification,
    isDailyMood,
    at: 5,
  });

  expect(await health.getLatestStateOfMind()).toEqual({ valence: 0.2, label, kind, at: 5 });
});

test('returns null when HealthKit has no sample', async () => {
  expect(await createHealthWithSample(undefined).getLatestStateOfMind()).toBeNull();
});

test('rejects an unknown valence classification', async () => {
  const health = createHealthWithSample({ valenceClassification: 8 });

  await expect(health.getLatestStateOfMind()).rejects.toThrow('from 1 to 7');
});
