import { MINUTE_MS } from '../../models/time';
import type { AppLifecycle } from '../AppLifecycle';
import type { Clock } from '../Clock';
import type { Spec as NativeDevice } from './specs/NativeDevice';

export function createClock(nativeDevice: NativeDevice, lifecycle: AppLifecycle): Clock {
  nativeDevice.startObservingTime();

  return {
    getTime: () => Date.now(),
    getMonotonicTime: () => nativeDevice.getMonotonicTime(),
    // Hermes caches the time zone and React Native never resets that cache, so
    // Date.prototype.getTimezoneOffset is stale after the zone changes.
    getUtcOffset: (instant) => Math.round(nativeDevice.getUtcOffsetSeconds(instant) / 60),

    subscribe(listener) {
      const startTimer = (): ReturnType<typeof setTimeout> =>
        setTimeout(notifyListener, MINUTE_MS - (Date.now() % MINUTE_MS));
      const notifyListener = (): void => {
        clearTimeout(timer);
        timer = startTimer();
        listener();
      };

      let timer = startTimer();
      const timeSubscription = nativeDevice.onTimeChange(notifyListener);
      // Timers are suspended in the background.
      const unsubscribeLifecycle = lifecycle.subscribe((state) => {
        if (state === 'active') {
          notifyListener();
        }
      });

      return () => {
        clearTimeout(timer);
        timeSubscription.remove();
        unsubscribeLifecycle();
      };
    },
  };
}
