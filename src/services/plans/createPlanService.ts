import type { ServiceContext } from '../ServiceContext';

export interface PlanService {
  isPending?: never;
}

export function createPlanService(_context: ServiceContext): PlanService {
  return {};
}
