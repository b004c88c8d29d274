import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { listEnabledTypes } from '../../store/syncSettings';
import { useLastSyncedText, useQueueCounts } from './useSyncStatus';

/** The first row of the Sync settings: the account and the state of sync, or the way to sign in. */
export function AccountRow(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const account = useStore(sync.store, (state) => state.account);
  const isPaused = useStore(sync.store, (state) => state.pauseReason !== null);
  const isTransferring = useStore(sync.store, (state) => state.progress !== null);
  const isSyncOn = useStore(sync.settings, (state) => listEnabledTypes(state).length > 0);
  const lastSyncedText = useLastSyncedText();
  const counts = useQueueCounts();
  const problemCount = counts ? counts.refusedCount + counts.quarantinedCount : 0;

  function describeStatus(): string {
    if (account === null) {
      return isPaused ? t('paused.title') : t('section.signInSubtitle');
    }
    if (!account.isSignedIn) {
      return t('section.signedOut');
    }
    if (!isSyncOn) {
      return t('section.nothingSelected');
    }
    if (isPaused) {
      return t('paused.title');
    }
    if (problemCount > 0) {
      return t('section.problemCount', { count: problemCount });
    }
    return isTransferring || lastSyncedText === null
      ? t('section.syncing')
      : t('section.synced', { time: lastSyncedText });
  }

  return (
    <ListRow
      icon={isPaused ? CloudOff : ShieldCheck}
      iconTone={isPaused ? 'warning' : undefined}
      title={account?.email ?? t('section.signInTitle')}
      titleLineCount={1}
      subtitle={describeStatus()}
      subtitleTone={isPaused || problemCount > 0 ? 'warning' : 'muted'}
      onPress={() => navigation.navigate(account === null ? 'SignIn' : 'SyncAccount')}
    />
  );
}
