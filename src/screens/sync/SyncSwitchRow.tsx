import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import type { SyncType } from '../../models/record';
import { SYNC_TYPE_ICONS } from './syncTypeIcons';

interface SyncSwitchRowProps {
  type: SyncType;
  isOn: boolean;
  onChange: (change: Partial<Record<SyncType, boolean>>) => void;
}

export function SyncSwitchRow({ type, isOn, onChange }: SyncSwitchRowProps): ReactNode {
  const { t } = useTranslation('sync');
  const journalSubtitle = isOn ? t('journalOn') : t('journalOff');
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
