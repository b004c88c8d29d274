import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { StepScreen } from '../../components/StepScreen';
import { useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { RecoveryKeyPanel } from './RecoveryKeyPanel';

interface SaveKeyScreenProps {
  onBack?: () => void;
  onClose?: () => void;
  onSaved: () => void;
}

export function SaveKeyScreen({ onSaved, ...headerProps }: SaveKeyScreenProps): ReactNode {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const { runAction } = useExclusiveAction();

  async function confirmSaved(): Promise<void> {
    await sync.confirmKeySaved();
    onSaved();
  }

  return (
    <StepScreen
      {...headerProps}
      illustration="key"
      title={t('key.saveTitle')}
      message={t('key.saveMessage')}
      footer={<Button label={t('key.saved')} onPress={() => runAction(confirmSaved)} />}
    >
      <RecoveryKeyPanel />
      <InlineMessage message={t('key.warning')} />
    </StepScreen>
  );
}
