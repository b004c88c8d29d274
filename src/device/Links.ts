import type { Unsubscribe } from './Unsubscribe';

/** Incoming `evenlark://` links, and the app's page in the system settings. */
export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}
