import type { ServiceContext } from '../ServiceContext';

export interface DataErasureService {
  isPending?: never;
}

export function createDataErasureService(_context: ServiceContext): DataErasureService {
  return {};
}
