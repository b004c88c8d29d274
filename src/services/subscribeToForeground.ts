import type { AppLifecycle } from '../device/AppLifecycle';
import type { Unsubscribe } from '../device/Unsubscribe';

export function subscribeToForeground(lifecycle: AppLifecycle, listener: () => void): Unsubscribe {
  return lifecycle.subscribe((state) => {
    if (state === 'active') {
      listener();
    }
  });
}
