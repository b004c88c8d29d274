import { createNativeEvent, createNativeStub } from '../../../test/phone/createNativeStub';
import { createFakeLifecycle } from '../../../dev/fakes/createFakeLifecycle';
import { createFakeContext } from '../../../dev/fakes/FakeContext';
import { createClock } from './createClock';

function subscribeToClock() {
  const timeChange = createNativeEvent();
  const lifecycle = createFakeLifecycle(createFakeContext());
  const clock = createClock(createNativeStub({ onTimeChange: timeChange.subscribe }), lifecycle);
  const listener = jest.fn();
  return { timeChange, lifecycle, listener, unsubscribe: clock.subscribe(listener) };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T23:58:45Z') }));
afterEach(() => jest.useRealTimers());

test('follows a change of the native time zone', () => {
  const nativeDevice = createNativeStub({ getUtcOffsetSeconds: () => -18_000 });
  const clock = createClock(nativeDevice, createFakeLifecycle(createFakeContext()));
  expect(clock.getUtcOffset(0)).toBe(-300);

  nativeDevice.getUtcOffsetSeconds.mockReturnValue(19_800);

  expect(clock.getUtcOffset(0)).toBe(330);
});

test('reads the monotonic time from the native clock', () => {
  const nativeDevice = createNativeStub({ getMonotonicTime: () => 61_000 });
  const clock = createClock(nativeDevice, createFakeLifecycle(createFakeContext()));

  expect(clock.getMonotonicTime()).toBe(61_000);
});

test('notifies at the start of each minute', () => {
  const { listener } = subscribeToClock();

  jest.advanceTimersByTime(14_999);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(60_001);

  expect(listener).toHaveBeenCalledTimes(2);
});

test('notifies when the time is set, and aligns the timer with the new time', () => {
  const { listener, timeChange } = subscribeToClock();

  jest.setSystemTime(Date.parse('2027-03-10T08:00:59Z'));
  timeChange.emit();
  jest.advanceTimersByTime(1000);

  expect(listener).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(1);
});

test('notifies on return to the foreground', () => {
  const { listener, lifecycle } = subscribeToClock();

  lifecycle.setState('background');
  lifecycle.setState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops notifying after unsubscribe', () => {
  const { listener, timeChange, unsubscribe } = subscribeToClock();

  unsubscribe();
  timeChange.emit();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
