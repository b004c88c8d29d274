import { getBackoffDelay } from './backoff';

it('doubles from one second', () => {
  expect([1, 2, 3].map((count) => getBackoffDelay(count, 0))).toEqual([1000, 2000, 4000]);
});

it('varies up to five minutes, however many failures there were', () => {
  expect([0, 1].map((jitter) => getBackoffDelay(5000, jitter))).toEqual([150_000, 300_000]);
});
