import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { IntroStep } from './IntroStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { RefusalStep } from './RefusalStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { step, chooseFile, importRecords, cancelOperation, restartFlow } = useImportFlow();
  // The open transaction blocks every query, so going back cancels it instead of leaving.
  usePreventRemove(step.name === 'writing', cancelOperation);

  switch (step.name) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} onBack={navigation.goBack} />;
    case 'reading':
    case 'writing':
      return <ProgressStep phase={step.name} progress={step.progress} onCancel={cancelOperation} />;
    case 'refused':
      return <RefusalStep error={step.error} onChooseFile={chooseFile} onBack={restartFlow} />;
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          initialMoodMapping={step.moodMapping}
          hasWriteFailed={step.hasWriteFailed}
          onImport={(moodMapping) => importRecords(step.preview, moodMapping)}
          onChooseFile={chooseFile}
          onBack={restartFlow}
        />
      );
    case 'result':
      return <ResultStep preview={step.preview} counts={step.counts} onChooseFile={chooseFile} />;
  }
}
