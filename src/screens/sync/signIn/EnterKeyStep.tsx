import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { StepScreen } from '../../../components/StepScreen';
import { TextField } from '../../../components/TextField';
import { useSyncAction } from '../useSyncAction';
import type { StepProps } from './StepProps';

export function EnterKeyStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation('sync');
  const { runAction, isRunning, errorMessage, clearError } = useSyncAction();
  const [keyText, setKeyText] = useState('');
  const submitKey = (): void => runAction(() => flow.enterKey(keyText));

  return (
    <StepScreen
      illustration="key"
      title={t('enterKey.title')}
      message={t('enterKey.message')}
      onBack={onBack}
      footer={
        <Button
          label={t('enterKey.submit')}
          isDisabled={keyText.trim() === ''}
          isLoading={isRunning}
          onPress={submitKey}
        />
      }
    >
      <TextField
        label={t('enterKey.label')}
        placeholder={t('enterKey.placeholder')}
        hint={t('enterKey.hint')}
        error={errorMessage}
        value={keyText}
        onChangeText={(text) => {
          setKeyText(text);
          clearError();
        }}
        onSubmitEditing={submitKey}
        variant="headline"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <Button
        variant="ghost"
        size="compact"
        label={t('enterKey.lost')}
        onPress={() => flow.showStep('lostKey')}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72, letterSpacing: 1 } });
