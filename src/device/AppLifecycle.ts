import type { Unsubscribe } from './Unsubscribe';

/** `inactive` is visible but not interactive, for example under a system prompt on iOS. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
