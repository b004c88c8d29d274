import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import type { SyncType } from '../../models/record';
import { SYNC_TYPE_ICONS } from './syncTypeIcons';

interface SyncSwitchRowProps {
  type: SyncType;
  isOn: boolean;
  onChange: (change: Partial<Record<SyncType, boolean>>) => void;
}

export function SyncSwitchRow({ type, isOn, onChange }: SyncSwitchRowProps): ReactNode {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const hasAccount = useStore(sync.store, (state) => state.account !== null);
  const hasSentEntries = useStore(sync.queue, (state) => state.acknowledgedRevisions.journal > 0);
  const offSubtitle = hasAccount && hasSentEntries ? t('journalStopped') : t('journalOff');
  const journalSubtitle = isOn ? t('journalOn') : offSubtitle;

  return (
    <SwitchRow
      icon={SYNC_TYPE_ICONS[type]}
      title={t(`types.${type}`)}
      subtitle={type === 'journal' ? journalSubtitle : undefined}
      isOn={isOn}
      onChange={(value) => onChange({ [type]: value })}
    />
  );
}
