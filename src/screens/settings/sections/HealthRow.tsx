import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SwitchRow } from '../../../components/SwitchRow';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

export function HealthRow(): ReactNode {
  const { t } = useTranslation('timeline');
  const { health } = useServices();
  const { status, reading } = useStore(health.store);
  const { runAction } = useExclusiveAction();
  const isSupported = status !== 'unsupported';
  const supportedSubtitle =
    status === 'loaded' && reading === null ? t('health.checkAccess') : t('health.description');

  return (
    <SwitchRow
      icon={HeartPulse}
      title={t('health.title')}
      subtitle={isSupported ? supportedSubtitle : t('health.unsupported')}
      isOn={isSupported && status !== 'disconnected'}
      isDisabled={!isSupported}
      onChange={(isOn) => runAction(() => (isOn ? health.connect() : health.disconnect()))}
    />
  );
}
