import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface WidgetService {
  start(): Unsubscribe;
}

export function createWidgetService(_context: ServiceContext): WidgetService {
  return { start: () => () => undefined };
}
