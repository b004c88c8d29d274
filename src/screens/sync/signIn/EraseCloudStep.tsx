import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StepScreen } from '../../../components/StepScreen';
import { TextField } from '../../../components/TextField';
import { LocalCountRows } from '../LocalCountRows';
import { useSyncAction } from '../useSyncAction';
import type { StepProps } from './StepProps';

export function EraseCloudStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation('sync');
  const { runAction, isRunning, errorMessage } = useSyncAction();
  const [typedText, setTypedText] = useState('');
  const word = t('typedConfirmation.word');

  return (
    <StepScreen
      title={t('lostKey.eraseTitle')}
      message={t('lostKey.eraseMessage')}
      onBack={onBack}
      footer={
        <>
          <TextField
            label={t('typedConfirmation.label', { word })}
            error={errorMessage}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <Button
            variant="danger"
            label={t('lostKey.erase')}
            isDisabled={typedText.trim().toUpperCase() !== word}
            isLoading={isRunning}
            onPress={() => runAction(flow.eraseAccount)}
          />
        </>
      }
    >
      <LocalCountRows label={t('lostKey.staysLabel')} />
    </StepScreen>
  );
}
