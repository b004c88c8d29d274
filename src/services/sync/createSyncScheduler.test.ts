import { SyncError } from '../../models/SyncError';
import { createSyncScheduler } from './createSyncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFailedScheduler(error) {
  const controller = new AbortController();
  const syncType = jest.fn(() => Promise.reject(error));
  const scheduler = createSyncScheduler({
    signal: controller.signal,
    syncType,
    onStart: jest.fn(),
    onSuccess: jest.fn(),
    onFailure: jest.fn(),
  });
  await scheduler.syncNow(['tasks']);
  return { controller, scheduler, syncType };
}

it('makes a requested sync wait for the backoff delay', async () => {
  const { scheduler, syncType } = await createFailedScheduler(new SyncError('serverFailure'));

  scheduler.requestSync(['tasks']);
  await jest.advanceTimersByTimeAsync(999);
  expect(syncType).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1001);

  expect(syncType).toHaveBeenCalledTimes(2);
});

it('waits for Retry-After', async () => {
  const { syncType } = await createFailedScheduler(new SyncError('rateLimited', 60_000));

  await jest.advanceTimersByTimeAsync(59_999);

  expect(syncType).toHaveBeenCalledTimes(1);
});

it('leaves no timer when it is stopped', async () => {
  const { controller } = await createFailedScheduler(new SyncError('timeout'));

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});
