import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface TaskService {
  start(): Unsubscribe;
}

export function createTaskService(_context: ServiceContext): TaskService {
  return { start: () => () => undefined };
}
