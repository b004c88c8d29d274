import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { buildTask } from '../../test/builders';
import type { Recurrence } from './recurrence';
import { getNextSchedule, listReminderInstants, rescheduleTask } from './taskSchedule';

const LONDON = createTimeZone('Europe/London');
const parseTime = (text: string) => Date.parse(text);
const buildRule = (fields: Partial<Recurrence> = {}): Recurrence => ({
  frequency: 'daily',
  interval: 1,
  weekdays: [],
  anchorDate: '2026-01-05',
  ...fields,
});

describe('getNextSchedule', () => {
  it('keeps 09:00 when the clocks go back', () => {
    const dueAt = parseTime('2026-10-24T09:00+01:00');
    const task = buildTask({ dueAt, dueUtcOffset: 60, recurrence: buildRule() });
    expect(getNextSchedule(task, buildRule(), dueAt, LONDON).dueAt).toBe(
      parseTime('2026-10-25T09:00Z'),
    );
  });

  it('returns to 01:30 on the day after that time was skipped', () => {
    const dueAt = parseTime('2027-03-27T01:30Z');
    const task = buildTask({ dueAt, dueUtcOffset: 0, recurrence: buildRule() });
    const taskInGap = { ...task, ...getNextSchedule(task, buildRule(), dueAt, LONDON) };
    expect(getNextSchedule(taskInGap, buildRule(), dueAt, LONDON).dueAt).toBe(
      parseTime('2027-03-29T01:30+01:00'),
    );
  });

  it('keeps tonight’s occurrence when last night’s is completed in the morning', () => {
    const task = buildTask({ dueAt: parseTime('2027-01-10T21:00Z'), recurrence: buildRule() });
    expect(getNextSchedule(task, buildRule(), parseTime('2027-01-11T07:00Z'), LONDON).dueAt).toBe(
      parseTime('2027-01-11T21:00Z'),
    );
  });

  it('follows the due date when an occurrence is completed early', () => {
    const task = buildTask({ dueDate: '2027-01-15', recurrence: buildRule() });
    expect(getNextSchedule(task, buildRule(), parseTime('2027-01-11T07:00Z'), LONDON).dueDate).toBe(
      '2027-01-16',
    );
  });

  it('counts from the completion for an afterCompletion rule', () => {
    const rule = buildRule({ frequency: 'afterCompletion', interval: 3 });
    const task = buildTask({ dueDate: '2027-01-02', recurrence: rule });
    expect(getNextSchedule(task, rule, parseTime('2027-01-11T07:00Z'), LONDON).dueDate).toBe(
      '2027-01-14',
    );
  });
});

describe('rescheduleTask', () => {
  const now = parseTime('2027-03-26T12:00Z');

  it('moves the reminder by as many days, at its wall-clock time', () => {
    const task = buildTask({ dueDate: '2027-03-27', remindAt: parseTime('2027-03-26T18:00Z') });
    expect(rescheduleTask(task, '2027-03-30', now, LONDON)).toMatchObject({
      dueDate: '2027-03-30',
      remindAt: parseTime('2027-03-29T18:00+01:00'),
    });
  });

  it('drops a due time that has already passed today', () => {
    const task = buildTask({ dueAt: parseTime('2027-03-20T09:00Z') });
    expect(rescheduleTask(task, '2027-03-26', now, LONDON)).toMatchObject({
      dueDate: '2027-03-26',
      dueAt: null,
    });
  });

  it('removes the reminder with the date', () => {
    const task = buildTask({ dueDate: '2027-03-27', remindAt: parseTime('2027-03-27T09:00Z') });
    expect(rescheduleTask(task, null, now, LONDON)).toMatchObject({
      dueDate: null,
      remindAt: null,
    });
  });

  it('leaves the reminder of a task that had no date', () => {
    const task = buildTask({ remindAt: parseTime('2027-03-27T09:00Z') });
    expect(rescheduleTask(task, '2027-04-02', now, LONDON).remindAt).toBe(task.remindAt);
  });
});

describe('listReminderInstants', () => {
  const options = { after: parseTime('2027-01-11T10:00Z'), maxCount: 2 };

  it('returns nothing for a one-off reminder that has fired', () => {
    expect(
      listReminderInstants(
        buildTask({ remindAt: parseTime('2027-01-11T09:00Z') }),
        options,
        LONDON,
      ),
    ).toEqual([]);
  });

  it('continues with the later days of an overdue daily task', () => {
    const task = buildTask({
      dueDate: '2026-12-01',
      remindAt: parseTime('2026-12-01T18:00Z'),
      recurrence: buildRule(),
    });
    expect(listReminderInstants(task, options, LONDON)).toEqual([
      parseTime('2027-01-11T18:00Z'),
      parseTime('2027-01-12T18:00Z'),
    ]);
  });

  it('keeps a reminder’s lead over the due date', () => {
    const task = buildTask({
      dueDate: '2027-01-18',
      remindAt: parseTime('2027-01-17T20:00Z'),
      recurrence: buildRule({ frequency: 'weekly', weekdays: [1] }),
    });
    expect(listReminderInstants(task, options, LONDON)).toEqual([
      parseTime('2027-01-17T20:00Z'),
      parseTime('2027-01-24T20:00Z'),
    ]);
  });

  it('ends before the year has five digits', () => {
    const task = buildTask({
      dueDate: '2027-01-18',
      remindAt: parseTime('2027-01-18T09:00Z'),
      recurrence: buildRule({ frequency: 'yearly', interval: 999 }),
    });
    expect(listReminderInstants(task, { ...options, maxCount: 64 }, LONDON)).toHaveLength(8);
  });
});
