import type { ServiceContext } from '../ServiceContext';

export interface CheckInService {
  isPending?: never;
}

export function createCheckInService(_context: ServiceContext): CheckInService {
  return {};
}
