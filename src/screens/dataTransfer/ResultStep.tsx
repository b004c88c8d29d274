import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/StepScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RecordCounts } from '../../models/backup/RecordSet';
import type { ImportPreview } from '../../services/imports/createImportService';
import { CountRows } from './CountRows';

const DESTINATIONS = {
  daylio: { tab: 'timeline', illustration: 'checkIn' },
  dayOne: { tab: 'journal', illustration: 'journal' },
  todoist: { tab: 'tasks', illustration: 'tasks' },
  backup: { tab: 'today', illustration: 'plan' },
} as const;

interface ResultStepProps {
  preview: ImportPreview;
  counts: RecordCounts;
  onChooseFile: () => void;
}

export function ResultStep({ preview, counts, onChooseFile }: ResultStepProps): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const navigation = useAppNavigation();
  const { source, omittedMediaCount } = preview;
  const { tab, illustration } = DESTINATIONS[source];

  return (
    <StepScreen
      illustration={illustration}
      title={t(source === 'backup' ? 'result.restored' : 'result.imported')}
      message={t('result.message')}
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            label={t(`result.open.${tab}`)}
            onPress={() => navigation.navigate('Main', { screen: tab }, { pop: true })}
          />
          <Button label={t('import.chooseAnother')} variant="ghost" onPress={onChooseFile} />
        </>
      }
    >
      <CountRows counts={counts} />
      {omittedMediaCount > 0 && (
        <Banner
          tone="warning"
          message={t('result.keepExport')}
          detail={t('result.keepExportDetail', { count: omittedMediaCount })}
        />
      )}
    </StepScreen>
  );
}
