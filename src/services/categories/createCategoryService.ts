import type { ServiceContext } from '../ServiceContext';

export interface CategoryService {
  isPending?: never;
}

export function createCategoryService(_context: ServiceContext): CategoryService {
  return {};
}
