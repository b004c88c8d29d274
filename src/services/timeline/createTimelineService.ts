import type { ServiceContext } from '../ServiceContext';

export interface TimelineService {
  isPending?: never;
}

export function createTimelineService(_context: ServiceContext): TimelineService {
  return {};
}
