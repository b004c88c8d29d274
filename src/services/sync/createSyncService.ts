import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface SyncService {
  start(): Unsubscribe;
}

export function createSyncService(_context: ServiceContext): SyncService {
  return { start: () => () => undefined };
}
