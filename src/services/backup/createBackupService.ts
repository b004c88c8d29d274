import type { ServiceContext } from '../ServiceContext';

export interface BackupService {
  isPending?: never;
}

export function createBackupService(_context: ServiceContext): BackupService {
  return {};
}
