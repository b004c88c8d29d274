import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

export interface AiPlanService {
  start(): Unsubscribe;
}

export function createAiPlanService(_context: ServiceContext): AiPlanService {
  return { start: () => () => undefined };
}
