import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { countRecords } from '../../models/backup/RecordSet';
import type { MoodMapping } from '../../models/imports/importSummary';
import type { ImportPreview } from '../../services/imports/createImportService';
import { CountRows } from './CountRows';
import { FileCard } from './FileCard';
import { MoodMappingSection } from './MoodMappingSection';
import { WarningSections } from './WarningSections';

interface PreviewStepProps {
  preview: ImportPreview;
  initialMoodMapping: MoodMapping;
  hasWriteFailed: boolean;
  onImport: (moodMapping: MoodMapping) => void;
  onChooseFile: () => void;
  onBack: () => void;
}

export function PreviewStep({
  preview,
  initialMoodMapping,
  hasWriteFailed,
  onImport,
  onChooseFile,
  onBack,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const [moodMapping, setMoodMapping] = useState(initialMoodMapping);
  const isRestore = preview.source === 'backup';
  const hasRecords = countRecords(preview.records) > 0;
  const unmatchedCount = preview.unknownMoods.filter(({ name }) => !moodMapping.has(name)).length;
  const actionLabel = t(isRestore ? 'preview.restore' : 'preview.import');

  const footer = hasRecords ? (
    <>
      {hasWriteFailed && (
        <Banner
          tone="danger"
          message={t('import.writeFailed')}
          detail={t('import.writeFailedDetail')}
        />
      )}
      <Button
        label={
          unmatchedCount > 0 ? t('preview.unmatchedMoods', { count: unmatchedCount }) : actionLabel
        }
        isDisabled={unmatchedCount > 0}
        onPress={() => onImport(moodMapping)}
      />
    </>
  ) : (
    <Button label={t('import.chooseAnother')} onPress={onChooseFile} />
  );

  return (
    <ScrollScreen title={actionLabel} onBack={onBack} footer={footer}>
      <FileCard preview={preview} />
      {hasRecords ? (
        <>
          <SectionLabel label={t(isRestore ? 'preview.restores' : 'preview.adds')} />
          <CountRows counts={preview.counts} />
        </>
      ) : (
        <EmptyState
          size="compact"
          illustration="import"
          title={t('preview.nothingNew')}
          message={t('preview.nothingNewMessage')}
        />
      )}
      <MoodMappingSection
        unknownMoods={preview.unknownMoods}
        mapping={moodMapping}
        onChange={setMoodMapping}
      />
      <WarningSections preview={preview} />
    </ScrollScreen>
  );
}
