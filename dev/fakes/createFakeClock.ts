import type { Clock } from '../../src/device/Clock';
import { HOUR_MS, MINUTE_MS, type Instant } from '../../src/models/time';
import { createEmitter } from './createEmitter';
import { createTimeZone } from './createTimeZone';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';

export interface FakeClock extends Clock {
  /** Lets time pass: moves the wall time and the monotonic time. */
  advance(durationMs: number): void;
  /** Sets the wall time only, as the system settings do. */
  setTime(instant: Instant): void;
  /** Returns the wall time to `startTime`, or to the real time for a running clock. */
  resetTime(): void;
  /** Restarts the monotonic time from zero. */
  reboot(): void;
  getTimeZone(): string;
  setTimeZone(ianaName: string): void;
}

export interface FakeClockOptions {
  /** Freezes the clock at this instant. Without it the clock runs. */
  startTime?: Instant;
  /** An IANA name. Defaults to UTC for a frozen clock, and to the host's zone otherwise. */
  timeZone?: string;
}

export function createFakeClock(
  context: FakeContext,
  { startTime, timeZone }: FakeClockOptions = {},
): FakeClock {
  const isRunning = startTime === undefined;
  const getBaseTime = (): Instant => startTime ?? Date.now();
  const state = createStoredState(context, 'clock', {
    wallShiftMs: 0,
    bootTime: getBaseTime() - HOUR_MS,
    timeZone: timeZone ?? (isRunning ? Intl.DateTimeFormat().resolvedOptions().timeZone : 'UTC'),
  });
  const ticks = createEmitter();
  let zone = createTimeZone(state.get().timeZone);
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  const getTime = (): Instant => getBaseTime() + state.get().wallShiftMs;

  /** The timer runs only while there are listeners, so that it does not keep Node alive. */
  function scheduleMinuteTick(): void {
    clearTimeout(minuteTimer);
    if (isRunning && ticks.getListenerCount() > 0) {
      minuteTimer = setTimeout(() => applyChanges({}), MINUTE_MS - (getTime() % MINUTE_MS));
    }
  }

  function applyChanges(changes: Parameters<typeof state.update>[0]): void {
    state.update(changes);
    scheduleMinuteTick();
    ticks.emit();
  }

  return {
    getTime,
    getMonotonicTime: () => getBaseTime() - state.get().bootTime,
    getUtcOffset: (instant) => zone.getUtcOffset(instant),
    subscribe(listener) {
      const unsubscribe = ticks.subscribe(listener);
      scheduleMinuteTick();
      return () => {
        unsubscribe();
        scheduleMinuteTick();
      };
    },
    advance(durationMs) {
      if (durationMs < 0) {
        throw new RangeError(`durationMs is ${durationMs}; use setTime to move the clock back`);
      }
      const { wallShiftMs, bootTime } = state.get();
      applyChanges({ wallShiftMs: wallShiftMs + durationMs, bootTime: bootTime - durationMs });
    },
    setTime: (instant) => applyChanges({ wallShiftMs: instant - getBaseTime() }),
    resetTime: () => applyChanges({ wallShiftMs: 0 }),
    reboot: () => state.update({ bootTime: getBaseTime() }),
    getTimeZone: () => state.get().timeZone,
    setTimeZone(ianaName) {
      zone = createTimeZone(ianaName);
      applyChanges({ timeZone: ianaName });
    },
  };
}
