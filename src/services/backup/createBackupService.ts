import { strToU8 } from 'fflate';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_RECORD_COUNT } from '../../models/imports/ImportError';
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

/** `exceedsImportLimits` is a complete backup that is too large for this app to restore. */
export type ExportResult = 'exported' | 'exceedsImportLimits' | 'cancelled' | 'notAuthenticated';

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
    const totals = { byteCount: 0, recordCount: 0 };

    async function* measureChunks(): AsyncGenerator<string, void, void> {
      for await (const { text, recordCount } of stream(context)) {
        totals.byteCount += strToU8(text).length;
        totals.recordCount += recordCount;
        yield text;
      }
    }

    const name = `evenlark-${toLocalDate(clock.getTime(), clock)}-${fileSuffix}`;
    if (
      (await fileAccess.shareFile({ name, mimeType, textChunks: measureChunks() })) === 'cancelled'
    ) {
      return 'cancelled';
    }
    const isTooLarge =
      totals.byteCount > MAX_IMPORT_BYTE_COUNT || totals.recordCount > MAX_IMPORT_RECORD_COUNT;
    return kind === 'backup' && isTooLarge ? 'exceedsImportLimits' : 'exported';
  }

  return { exportFile };
}
