import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { StepScreen } from '../../../components/StepScreen';
import { LocalCountRows } from '../LocalCountRows';
import { useSyncAction } from '../useSyncAction';
import type { StepProps } from './StepProps';

export function AccountChangeStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { runAction, isRunning, errorMessage } = useSyncAction();
  const { email, previousEmail } = flow.store.getState();

  return (
    <StepScreen
      title={t('accountChange.title')}
      message={
        email === previousEmail
          ? t('accountChange.sameEmailMessage', { email })
          : t('accountChange.message', { email, previousEmail })
      }
      onBack={onBack}
      footer={
        <>
          {errorMessage && <InlineMessage tone="danger" message={errorMessage} />}
          <Button
            label={t('accountChange.confirm')}
            isLoading={isRunning}
            onPress={() => runAction(flow.confirmAccountChange)}
          />
          <Button variant="ghost" label={t('common:cancel')} onPress={onBack} />
        </>
      }
    >
      <LocalCountRows label={t('erase.localLabel')} />
    </StepScreen>
  );
}
