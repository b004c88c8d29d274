import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface PlusService {
  start(): Unsubscribe;
}

export function createPlusService(_context: ServiceContext): PlusService {
  return { start: () => () => undefined };
}
