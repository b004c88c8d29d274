import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { StepScreen } from '../../components/StepScreen';
import { Text } from '../../components/Text';
import type { ImportSource } from '../../models/imports/ParsedImport';
import { SOURCE_ICONS } from './transferIcons';

interface IntroStepProps {
  onChooseFile: () => void;
  onBack: () => void;
}

export function IntroStep({ onChooseFile, onBack }: IntroStepProps): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const [explainedSource, setExplainedSource] = useState<ImportSource | null>(null);

  function chooseFile(): void {
    setExplainedSource(null);
    onChooseFile();
  }
  const chooseButton = <Button label={t('import.chooseFile')} onPress={chooseFile} />;

  return (
    <StepScreen
      illustration="import"
      title={t('import.heading')}
      message={t('import.message')}
      onBack={onBack}
      footer={chooseButton}
    >
      <View>
        <SectionLabel label={t('import.worksWith')} />
        <RowGroup>
          {(Object.keys(SOURCE_ICONS) as ImportSource[]).map((source) => (
            <ListRow
              key={source}
              icon={SOURCE_ICONS[source]}
              title={t(`sources.${source}.name`)}
              subtitle={t(`sources.${source}.result`)}
              onPress={() => setExplainedSource(source)}
            />
          ))}
        </RowGroup>
        {explainedSource !== null && (
          <Sheet
            isOpen
            title={t(`sources.${explainedSource}.name`)}
            onClose={() => setExplainedSource(null)}
            footer={chooseButton}
          >
            <Text tone="muted">{t(`sources.${explainedSource}.steps`)}</Text>
          </Sheet>
        )}
      </View>
    </StepScreen>
  );
}
