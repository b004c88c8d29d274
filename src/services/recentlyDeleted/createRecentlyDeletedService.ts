import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface RecentlyDeletedService {
  start(): Unsubscribe;
}

export function createRecentlyDeletedService(_context: ServiceContext): RecentlyDeletedService {
  return { start: () => () => undefined };
}
