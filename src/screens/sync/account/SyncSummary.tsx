import { upperFirst } from 'lodash-es';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { listEnabledTypes } from '../../../store/syncSettings';
import type { SyncAccount } from '../../../store/syncStatus';
import { createStyles } from '../../../theme/createStyles';
import { SyncBanner } from '../SyncBanner';
import { useLastSyncedText, useQueueCounts } from '../useSyncStatus';

/** What is synced and what is not, with the action that moves it on. */
export function SyncSummary({ account }: { account: SyncAccount }): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const { device, sync } = useServices();
  const { runAction, isRunning } = useExclusiveAction();
  const isSyncOn = useStore(sync.settings, (state) => listEnabledTypes(state).length > 0);
  const isOffline = useStore(sync.store, (state) => state.pauseReason === 'offline');
  const lastSyncedText = useLastSyncedText();
  const counts = useQueueCounts();

  return (
    <View style={styles.summary}>
      {isSyncOn ? <SyncBanner placement="inline" /> : <Banner message={t('account.syncOff')} />}
      {counts !== undefined && counts.refusedCount > 0 && (
        <Banner
          tone="warning"
          message={t('account.refused', { count: counts.refusedCount })}
          detail={t('account.refusedDetail')}
        />
      )}
      {counts !== undefined && counts.quarantinedCount > 0 && (
        <Banner
          tone="warning"
          message={t('account.quarantined', { count: counts.quarantinedCount })}
          detail={t('account.quarantinedDetail')}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('account.lastSynced')}
          value={upperFirst(lastSyncedText ?? t('lastSynced.never'))}
        />
        <ListRow
          title={t('account.waiting')}
          value={
            counts &&
            (counts.waitingCount === 0 ? t('account.none') : formatNumber(counts.waitingCount))
          }
        />
        {account.serverUrl !== device.configuration.syncServerUrl && (
          <ListRow title={t('account.server')} subtitle={account.serverUrl} />
        )}
      </RowGroup>
      {account.isSignedIn ? (
        <Button
          variant="tint"
          icon={RefreshCw}
          label={t('syncNow')}
          isLoading={isRunning}
          isDisabled={!isSyncOn || isOffline}
          onPress={() => runAction(sync.syncNow)}
        />
      ) : (
        <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ summary: { gap: spacing.md } }));
