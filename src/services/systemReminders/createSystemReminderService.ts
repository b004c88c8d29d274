import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface SystemReminderService {
  start(): Unsubscribe;
}

export function createSystemReminderService(_context: ServiceContext): SystemReminderService {
  return { start: () => () => undefined };
}
