import type { ServiceContext } from '../ServiceContext';

export interface JournalService {
  isPending?: never;
}

export function createJournalService(_context: ServiceContext): JournalService {
  return {};
}
