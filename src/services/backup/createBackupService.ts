import { toLocalDate } from '../../models/time';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import { streamBackup, streamCheckIns, streamJournal, streamTasks } from './exportStreams';

const EXPORT_FORMATS = {
  backup: { fileSuffix: 'backup.json', mimeType: 'application/json', stream: streamBackup },
  journal: { fileSuffix: 'journal.md', mimeType: 'text/markdown', stream: streamJournal },
  tasks: { fileSuffix: 'tasks.csv', mimeType: 'text/csv', stream: streamTasks },
  checkIns: { fileSuffix: 'check-ins.csv', mimeType: 'text/csv', stream: streamCheckIns },
};

export type ExportKind = keyof typeof EXPORT_FORMATS;

export type ExportResult = 'exported' | 'cancelled' | 'notAuthenticated';

export interface BackupService {
  /** Authenticates when a lock is on, then streams the file to the system's share sheet. */
  exportFile(kind: ExportKind): Promise<ExportResult>;
}

export function createBackupService(
  context: ServiceContext & { locks: LockService },
): BackupService {
  const { device, i18n, locks } = context;
  const { clock, fileAccess } = device;

  async function exportFile(kind: ExportKind): Promise<ExportResult> {
    if (!(await locks.confirmIdentity(i18n.t('dataTransfer:export.promptReason')))) {
      return 'notAuthenticated';
    }
    const { fileSuffix, mimeType, stream } = EXPORT_FORMATS[kind];
    const name = `evenlark-${toLocalDate(clock.getTime(), clock)}-${fileSuffix}`;
    const result = await fileAccess.shareFile({ name, mimeType, textChunks: stream(context) });
    return result === 'shared' ? 'exported' : 'cancelled';
  }

  return { exportFile };
}
