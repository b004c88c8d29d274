import type { Unsubscribe } from './Unsubscribe';

/** Reports the state of the network interface, and sends no request of its own. */
export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
