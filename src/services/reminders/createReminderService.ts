import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface ReminderService {
  start(): Unsubscribe;
}

export function createReminderService(_context: ServiceContext): ReminderService {
  return { start: () => () => undefined };
}
