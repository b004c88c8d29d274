import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createSystemReminders } from './createSystemReminders';

const FIELDS = { title: 'Call "bank"', dueDate: '2027-03-10', dueAt: null, isCompleted: false };

test('confirms no deletion without the native module', async () => {
  const reminders = createSystemReminders(null);

  expect(await reminders.getAccess()).toBe('unsupported');
  expect(await reminders.getStatus('link')).toBe('unknown');
});

test('creates a reminder from its fields and returns the link id', async () => {
  const nativeReminders = createNativeStub({ createReminder: async () => 'link' });

  expect(await createSystemReminders(nativeReminders).create(FIELDS)).toBe('link');
  expect(JSON.parse(nativeReminders.createReminder.mock.calls[0][0])).toEqual(FIELDS);
});

test('addresses an update and a removal by link id', async () => {
  const nativeReminders = createNativeStub();
  const reminders = createSystemReminders(nativeReminders);

  await reminders.update('first', FIELDS);
  await reminders.remove('second');

  expect(nativeReminders.updateReminder).toHaveBeenCalledWith('first', JSON.stringify(FIELDS));
  expect(nativeReminders.removeReminder).toHaveBeenCalledWith('second');
});

test('returns the native access and status', async () => {
  const reminders = createSystemReminders(
    createNativeStub({ requestAccess: async () => 'denied', getStatus: async () => 'completed' }),
  );

  expect(await reminders.requestAccess()).toBe('denied');
  expect(await reminders.getStatus('link')).toBe('completed');
});
