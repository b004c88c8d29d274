import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { StepScreen } from '../../../components/StepScreen';
import { useToast } from '../../../components/useToast';
import { CODE_LENGTH } from '../../../models/signIn';
import { hasSyncReason } from '../../../models/SyncError';
import { useSyncAction } from '../useSyncAction';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import type { StepProps } from './StepProps';

const REJECTED_CODE_REASONS = ['wrongCode', 'expiredCode', 'tooManyAttempts'] as const;

export function CodeStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { showToast } = useToast();
  const { email, serverUrl, codeRequestedAt } = useStore(flow.store);
  const verification = useSyncAction();
  const resending = useSyncAction();
  const [code, setCode] = useState('');
  const errorMessage = resending.errorMessage ?? verification.errorMessage;

  function verifyCode(completeCode: string): void {
    resending.clearError();
    verification.runAction(async () => {
      try {
        await flow.verifyCode(completeCode);
      } catch (error) {
        // After a network failure the code is still good, so it stays for another try.
        if (REJECTED_CODE_REASONS.some((reason) => hasSyncReason(error, reason))) {
          setCode('');
        }
        throw error;
      }
    });
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    verification.clearError();
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      verifyCode(newCode);
    }
  }

  async function resendCode(): Promise<void> {
    await flow.requestCode({ email, serverUrl });
    setCode('');
    verification.clearError();
    showToast({ message: t('code.resent') });
  }

  return (
    <StepScreen
      title={t('code.title')}
      message={t('code.message', { email })}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isRunning}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <CodeField
        code={code}
        isInvalid={verification.errorMessage !== undefined && code === ''}
        onChange={changeCode}
      />
      {errorMessage && <InlineMessage tone="danger" message={errorMessage} />}
      <ResendButton
        codeRequestedAt={codeRequestedAt}
        isLoading={resending.isRunning}
        onPress={() => resending.runAction(resendCode)}
      />
    </StepScreen>
  );
}
