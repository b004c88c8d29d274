import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface HealthService {
  start(): Unsubscribe;
}

export function createHealthService(_context: ServiceContext): HealthService {
  return { start: () => () => undefined };
}
