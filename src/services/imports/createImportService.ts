import type { ServiceContext } from '../ServiceContext';

export interface ImportService {
  isPending?: never;
}

export function createImportService(_context: ServiceContext): ImportService {
  return {};
}
