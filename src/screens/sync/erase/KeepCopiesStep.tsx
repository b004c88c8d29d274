import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { StepScreen } from '../../../components/StepScreen';
import { useServices } from '../../../hooks/useServices';
import { SYNC_TYPES } from '../../../models/record';
import { RecoveryKeyPanel } from '../RecoveryKeyPanel';
import { useQueueCounts } from '../useSyncStatus';
import { EraseButton } from './EraseButton';

/** Shows what the user needs to read the synced copies later, and what those copies lack. */
export function KeepCopiesStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const toggles = useStore(sync.settings, (state) => state.toggles);
  const canSync = useStore(
    sync.store,
    ({ pauseReason }) => pauseReason !== 'offline' && pauseReason !== 'signedOut',
  );
  const waitingCount = useQueueCounts()?.waitingCount ?? 0;
  const unsyncedNames = SYNC_TYPES.filter((type) => !toggles[type]).map((type) =>
    t(`types.${type}`),
  );

  return (
    <StepScreen
      title={t('erase.keepTitle')}
      message={t('erase.keepMessage')}
      onBack={onBack}
      footer={<EraseButton choice="keep" />}
    >
      <RecoveryKeyPanel />
      {waitingCount > 0 && (
        <Banner
          tone="warning"
          message={t('erase.unsent', { count: waitingCount })}
          detail={t('erase.unsentDetail')}
          action={canSync ? { label: t('syncNow'), onPress: () => void sync.syncNow() } : undefined}
        />
      )}
      {unsyncedNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('erase.unsynced', { types: unsyncedNames.join(t('erase.listSeparator')) })}
          detail={t('erase.unsyncedDetail')}
        />
      )}
    </StepScreen>
  );
}
