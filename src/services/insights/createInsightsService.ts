import type { ServiceContext } from '../ServiceContext';

export interface InsightsService {
  isPending?: never;
}

export function createInsightsService(_context: ServiceContext): InsightsService {
  return {};
}
