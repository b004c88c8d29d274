import { createTimeZone } from '../../dev/fakes/createTimeZone';
import { buildTask } from '../../test/builders';
import { createId } from './record';
import { applyDue, applyRepeat, getTaskChanges, taskFormSchema, toFormValues } from './taskForm';

const UTC = createTimeZone('UTC');
const parseTime = (text: string) => Date.parse(`${text}Z`);

describe('getTaskChanges', () => {
  const initial = toFormValues(buildTask({ dueDate: '2027-01-12' }));

  it('returns only the changed field', () => {
    expect(getTaskChanges(initial, { ...initial, checklist: [], notes: 'Ask about fees' })).toEqual(
      { notes: 'Ask about fees' },
    );
  });

  it('ignores a checked step and a blank step', () => {
    const step = { id: createId(), title: 'Tickets', isDone: false };
    const checklist = [
      { ...step, isDone: true },
      { id: createId(), title: ' ', isDone: false },
    ];
    expect(getTaskChanges({ ...initial, checklist: [step] }, { ...initial, checklist })).toEqual(
      {},
    );
  });

  it('returns both due fields when one changes', () => {
    expect(getTaskChanges(initial, { ...initial, dueDate: '2027-01-13' })).toEqual({
      dueDate: '2027-01-13',
      dueAt: null,
    });
  });
});

describe('taskFormSchema', () => {
  it('drops blank steps', () => {
    const checklist = ['Tickets', ' '].map((title) => ({ id: createId(), title, isDone: false }));
    expect(taskFormSchema.parse(buildTask({ checklist })).checklist).toEqual([checklist[0]]);
  });
});

describe('applyDue', () => {
  const weeklyTask = buildTask({
    dueDate: '2027-01-11',
    recurrence: { frequency: 'weekly', interval: 1, weekdays: [1], anchorDate: '2027-01-11' },
  });

  it('keeps a reminder at the due time when that time changes', () => {
    const task = buildTask({
      dueAt: parseTime('2027-01-12T15:00'),
      remindAt: parseTime('2027-01-12T15:00'),
    });
    const dueAt = parseTime('2027-01-14T11:00');
    expect(applyDue(task, { dueDate: null, dueAt }, UTC).remindAt).toBe(dueAt);
  });

  it('moves a weekly repeat to the new weekday', () => {
    expect(
      applyDue(weeklyTask, { dueDate: '2027-01-14', dueAt: null }, UTC).recurrence,
    ).toMatchObject({ weekdays: [4], anchorDate: '2027-01-14' });
  });

  it('removes the repeat with the date', () => {
    expect(applyDue(weeklyTask, { dueDate: null, dueAt: null }, UTC).recurrence).toBeNull();
  });
});

describe('applyRepeat', () => {
  it('makes an undated task due on the first occurrence', () => {
    expect(
      applyRepeat(
        buildTask(),
        { frequency: 'weekly', interval: 1, weekdays: [5] },
        '2027-01-11',
        UTC,
      ).dueDate,
    ).toBe('2027-01-15');
  });

  it('keeps the anchor when the same rule is chosen again', () => {
    const pattern = { frequency: 'monthly' as const, interval: 1, weekdays: [] };
    const task = buildTask({
      dueDate: '2027-02-28',
      recurrence: { ...pattern, anchorDate: '2027-01-31' },
    });
    expect(applyRepeat(task, pattern, '2027-02-01', UTC).recurrence?.anchorDate).toBe('2027-01-31');
  });
});
