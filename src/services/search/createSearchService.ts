import type { ServiceContext } from '../ServiceContext';

export interface SearchService {
  isPending?: never;
}

export function createSearchService(_context: ServiceContext): SearchService {
  return {};
}
