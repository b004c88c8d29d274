import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StepScreen } from '../../components/StepScreen';
import { useToast } from '../../components/useToast';
import { useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import type { ExportKind } from '../../services/backup/createBackupService';
import { COLLECTION_ICONS } from './transferIcons';

const READABLE_EXPORTS = [
  { kind: 'journal', icon: COLLECTION_ICONS.journalEntries },
  { kind: 'tasks', icon: COLLECTION_ICONS.tasks },
  { kind: 'checkIns', icon: COLLECTION_ICONS.checkIns },
] as const;

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { backup } = useServices();
  const { showToast } = useToast();
  const { runAction } = useExclusiveAction();
  const [runningKind, setRunningKind] = useState<ExportKind | null>(null);

  function exportFile(kind: ExportKind): void {
    runAction(async () => {
      setRunningKind(kind);
      const result = await backup.exportFile(kind).catch(() => 'failed' as const);
      setRunningKind(null);
      if (result !== 'cancelled') {
        showToast({
          message: t(`export.${result}`),
          tone: result === 'exported' ? undefined : 'danger',
        });
      }
    });
  }

  return (
    <StepScreen
      illustration="journal"
      title={t('export.heading')}
      message={t('export.message')}
      onBack={navigation.goBack}
      footer={null}
    >
      <Button
        label={t('export.backup')}
        isLoading={runningKind === 'backup'}
        onPress={() => exportFile('backup')}
      />
      <Banner
        icon={LockOpen}
        message={t('export.notEncrypted')}
        detail={t('export.notEncryptedDetail')}
      />
      <View>
        <SectionLabel label={t('export.readable')} />
        <RowGroup>
          {READABLE_EXPORTS.map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`export.${kind}.name`)}
              subtitle={runningKind === kind ? t('export.preparing') : t(`export.${kind}.format`)}
              onPress={() => exportFile(kind)}
            />
          ))}
        </RowGroup>
      </View>
    </StepScreen>
  );
}
