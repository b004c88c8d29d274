import { buildTask } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { waitUntil } from '../../../test/waitUntil';
import { findRecord } from '../../db/repositories/recordRepository';
import { taskTable } from '../../db/tables/taskTables';
import type { Recurrence } from '../../models/recurrence';

const NINE_IN_LONDON = Date.parse('2027-01-12T09:00Z');
const NINE_IN_NEW_YORK = Date.parse('2027-01-12T09:00-05:00');
const LONDON_TIMES = { dueAt: NINE_IN_LONDON, remindAt: NINE_IN_LONDON };
const NEW_YORK_TIMES = { dueAt: NINE_IN_NEW_YORK, remindAt: NINE_IN_NEW_YORK };
const DAILY: Recurrence = {
  frequency: 'daily',
  interval: 1,
  weekdays: [],
  anchorDate: '2027-01-12',
};

describe('after a change of time zone', () => {
  it('keeps the local time of a repeating task and the instant of a one-off task', async () => {
    const londonApp = await createTestApp({ timeZone: 'Europe/London' });
    const repeating = await londonApp.tasks.createTask({
      title: 'Stretch',
      ...LONDON_TIMES,
      recurrence: DAILY,
    });
    const oneOff = await londonApp.tasks.createTask({ title: 'Call bank', ...LONDON_TIMES });
    londonApp.startup.stop();
    londonApp.device.clock.setTimeZone('America/New_York');

    const { tasks } = await londonApp.restart();

    await waitUntil(async () =>
      expect(await tasks.getTask(repeating.id)).toMatchObject(NEW_YORK_TIMES),
    );
    expect(await tasks.getTask(oneOff.id)).toMatchObject(LONDON_TIMES);
  });

  it('changes neither updatedAt nor localRevision', async () => {
    const { tasks, device, database } = await createTestApp({ timeZone: 'Europe/London' });
    const { id } = await tasks.createTask({ title: 'Stretch', ...LONDON_TIMES, recurrence: DAILY });
    const before = await findRecord(database, taskTable, id);

    device.clock.setTimeZone('America/New_York');

    await waitUntil(async () =>
      expect(await findRecord(database, taskTable, id)).toMatchObject({
        ...NEW_YORK_TIMES,
        updatedAt: before?.updatedAt,
        localRevision: before?.localRevision,
      }),
    );
  });

  it('rebases a repeating task that was written in another zone', async () => {
    const app = await createTestApp({ timeZone: 'America/New_York' });
    const task = buildTask({
      ...LONDON_TIMES,
      dueUtcOffset: 0,
      remindUtcOffset: 0,
      recurrence: DAILY,
    });
    await app.insert(taskTable, [task]);
    await waitUntil(async () =>
      expect(await app.tasks.getTask(task.id)).toMatchObject(NEW_YORK_TIMES),
    );
  });

  it('uses the displayed time when a one-off task becomes a repeating one', async () => {
    const { tasks, device } = await createTestApp({ timeZone: 'Europe/London' });
    const { id } = await tasks.createTask({ title: 'Call bank', ...LONDON_TIMES });
    device.clock.setTimeZone('America/New_York');
    expect(await tasks.updateTask(id, { recurrence: DAILY })).toMatchObject({
      ...LONDON_TIMES,
      dueUtcOffset: -300,
    });
  });
});
