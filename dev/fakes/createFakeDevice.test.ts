import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/models/time';
import { createMemorySqlDriver } from '../sqlite/createMemorySqlDriver';
import { createFakeDevice } from './createFakeDevice';

const START_TIME = Date.parse('2026-10-24T12:00:00Z');

async function createDevice(options = {}) {
  return createFakeDevice({
    sqlDriver: await createMemorySqlDriver(),
    startTime: START_TIME,
    ...options,
  });
}

function buildNotification(id, fireAt = START_TIME + MINUTE_MS) {
  return { id, category: 'task', title: 'Call the bank', body: '', fireAt, taskId: id };
}

describe('restart', () => {
  it('keeps items, secrets, the clock and purchases on the same storage', async () => {
    const device = await createDevice();
    await device.keyValueStore.setItem('key', 'item');
    await device.secretStore.setSecret('key', 'secret');
    await device.billing.purchase();
    device.clock.advance(HOUR_MS);

    const restarted = await createDevice({ storage: device.storage });

    expect(await restarted.keyValueStore.getItem('key')).toBe('item');
    expect(await restarted.secretStore.getSecret('key')).toBe('secret');
    expect((await restarted.billing.getCurrentEntitlement()).plusActive).toBe(true);
    expect(restarted.clock.getTime()).toBe(START_TIME + HOUR_MS);
    expect(restarted.clock.getMonotonicTime()).toBe(device.clock.getMonotonicTime());
  });
});

describe('clock', () => {
  it('moves the monotonic time on advance but not on setTime', async () => {
    const { clock } = await createDevice();
    const initialTime = clock.getMonotonicTime();
    clock.advance(MINUTE_MS);
    clock.setTime(START_TIME - DAY_MS);
    expect(clock.getMonotonicTime() - initialTime).toBe(MINUTE_MS);
  });

  it('changes its offset at the instant of a daylight saving transition', async () => {
    const { clock } = await createDevice({ timeZone: 'Europe/London' });
    const transition = Date.parse('2026-10-25T01:00:00Z');
    expect([transition - 1, transition].map(clock.getUtcOffset)).toEqual([60, 0]);
  });

  it('rejects an unknown time zone', async () => {
    const { clock } = await createDevice();
    expect(() => clock.setTimeZone('Nowhere')).toThrow('"Nowhere" is not a time zone');
  });
});

describe('notifier', () => {
  it.each([
    ['granted', ['due']],
    ['denied', []],
  ])('with permission %s, displays %j as the clock passes', async (permission, expectedIds) => {
    const { clock, notifier } = await createDevice();
    notifier.setPermission(permission);
    await notifier.schedule(buildNotification('later', START_TIME + DAY_MS));
    await notifier.schedule(buildNotification('due'));

    clock.advance(MINUTE_MS);

    expect((await notifier.listDisplayed()).map(({ id }) => id)).toEqual(expectedIds);
    expect((await notifier.listPending()).map(({ id }) => id)).toEqual(['later']);
  });

  it('rejects a fireAt that is not in the future', async () => {
    const { notifier } = await createDevice();
    await expect(notifier.schedule(buildNotification('a', START_TIME))).rejects.toThrow('fireAt');
  });

  it('does not count a replacement against maxPendingCount', async () => {
    const { notifier } = await createDevice({ maxPendingCount: 1 });
    await notifier.schedule(buildNotification('a'));
    await notifier.schedule(buildNotification('a'));
    await expect(notifier.schedule(buildNotification('b'))).rejects.toThrow('maxPendingCount 1');
  });

  it('queues a response until a handler is set', async () => {
    const { clock, notifier } = await createDevice();
    const handler = jest.fn(async () => {});
    await notifier.requestPermission();
    await notifier.schedule(buildNotification('a'));
    clock.advance(MINUTE_MS);

    await notifier.sendResponse('a', 'snooze');
    notifier.setResponseHandler(handler);

    expect(handler).toHaveBeenCalledWith({
      action: 'snooze',
      notification: buildNotification('a'),
    });
  });
});

describe('authenticator', () => {
  it('keeps the app inactive while a prompt is open', async () => {
    const { authenticator, lifecycle } = await createDevice();
    authenticator.setMode('hold');

    const result = authenticator.authenticate('Unlock');
    expect(lifecycle.getState()).toBe('inactive');
    authenticator.resolvePrompt('cancelled');

    expect(await result).toBe('cancelled');
    expect(lifecycle.getState()).toBe('active');
  });
});

describe('billing', () => {
  it('activates a pending purchase only when it is approved', async () => {
    const { billing } = await createDevice();
    billing.setPurchaseOutcome('pending');
    await billing.purchase();
    expect((await billing.getCurrentEntitlement()).plusActive).toBe(false);
    billing.approvePendingPurchase();
    expect((await billing.getCurrentEntitlement()).plusActive).toBe(true);
  });
});

describe('planModel', () => {
  const tasks = ['large', 'large', 'small'].map((effort, index) => ({ id: `t${index}`, effort }));
  const input = JSON.stringify({ today: '2026-10-24', effortBudget: 4, tasks, moods: [] });
  const prompt = { instructions: '', input, taskIds: tasks.map(({ id }) => id) };

  it('answers with the first tasks that fit the effort budget', async () => {
    const { planModel } = await createDevice();
    const response = await planModel.generate(prompt, new AbortController().signal);
    expect(JSON.parse(response).items.map(({ taskId }) => taskId)).toEqual(['t0', 't2']);
  });

  it('rejects when the signal aborts', async () => {
    const { planModel } = await createDevice();
    const controller = new AbortController();
    planModel.setMode('unresponsive');
    const response = planModel.generate(prompt, controller.signal);
    controller.abort();
    await expect(response).rejects.toThrow('aborted');
  });
});

describe('systemReminders', () => {
  it('reports unknown, not deleted, after access is revoked', async () => {
    const { systemReminders } = await createDevice();
    await systemReminders.requestAccess();
    const linkId = await systemReminders.create({
      title: 'Pay rent',
      dueDate: null,
      dueAt: null,
      isCompleted: false,
    });
    systemReminders.setAccess('denied');
    expect(await systemReminders.getStatus(linkId)).toBe('unknown');
  });
});

describe('sqlDriver', () => {
  it('rejects writes and allows reads while the disk is full', async () => {
    const { sqlDriver } = await createDevice();
    await sqlDriver.execute('create table notes (body text)', []);
    sqlDriver.setDiskFull(true);
    await expect(sqlDriver.execute("insert into notes values ('a')", [])).rejects.toThrow('full');
    expect(await sqlDriver.execute('select count(*) from notes', [])).toEqual([[0]]);
  });
});
