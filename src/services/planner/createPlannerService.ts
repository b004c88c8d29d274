import type { ServiceContext } from '../ServiceContext';

export interface PlannerService {
  isPending?: never;
}

export function createPlannerService(_context: ServiceContext): PlannerService {
  return {};
}
