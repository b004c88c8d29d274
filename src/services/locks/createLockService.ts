import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface LockService {
  start(): Unsubscribe;
}

export function createLockService(_context: ServiceContext): LockService {
  return { start: () => () => undefined };
}
