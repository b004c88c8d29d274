import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction, type RunAction } from '../../hooks/useAction';
import { SyncError } from '../../models/SyncError';
import { HOUR_MS, MINUTE_MS } from '../../models/time';

interface SyncAction {
  /** Runs one action at a time. A failure other than a `SyncError` shows a toast. */
  runAction: RunAction;
  isRunning: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
}

function describeError({ reason, retryAfterMs }: SyncError, t: TFunction<'sync'>): string {
  if (reason !== 'rateLimited') {
    return t(`errors.${reason}`);
  }
  return retryAfterMs > HOUR_MS
    ? t('errors.rateLimitedHours', { count: Math.ceil(retryAfterMs / HOUR_MS) })
    : t('errors.rateLimitedMinutes', { count: Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS)) });
}

/** Runs a call to the sync server, and keeps its failure for display beside the control. */
export function useSyncAction(): SyncAction {
  const { t } = useTranslation('sync');
  const { runAction, isRunning } = useExclusiveAction();
  const [syncError, setSyncError] = useState<SyncError | null>(null);

  return {
    isRunning,
    errorMessage: syncError === null ? undefined : describeError(syncError, t),
    clearError: () => setSyncError(null),
    runAction: (action) =>
      runAction(async () => {
        setSyncError(null);
        try {
          await action();
        } catch (error) {
          if (!(error instanceof SyncError)) {
            throw error;
          }
          setSyncError(error);
        }
      }),
  };
}
