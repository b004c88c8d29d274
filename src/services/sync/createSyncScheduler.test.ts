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

it('starts another run when a manual sync joins one that fails', async () => {
  const { scheduler, syncType } = await createFailedScheduler(new SyncError('unreachable'));
  syncType.mockClear().mockRejectedValueOnce(new SyncError('timeout')).mockResolvedValue();
  void scheduler.syncNow(['tasks']);

  await scheduler.syncNow(['tasks']);

  expect(syncType).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(0);
});

it('resolves every joined manual sync only after the new run', async () => {
  const { scheduler, syncType } = await createFailedScheduler(new SyncError('unreachable'));
  syncType
    .mockRejectedValueOnce(new SyncError('timeout'))
    .mockReturnValue(new Promise(() => undefined));
  const onResolved = jest.fn();

  void scheduler.syncNow(['tasks']);
  void scheduler.syncNow(['tasks']).then(onResolved);
  void scheduler.syncNow(['tasks']).then(onResolved);
  await jest.advanceTimersByTimeAsync(0);

  expect(onResolved).not.toHaveBeenCalled();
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
