import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { StepScreen } from '../../../components/StepScreen';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routes';
import { RecoveryKeyPanel } from '../RecoveryKeyPanel';
import { SaveKeyScreen } from '../SaveKeyScreen';
import { useIsKeyUnsaved } from '../useSyncStatus';

export function RecoveryKeyScreen({ navigation }: ScreenProps<'RecoveryKey'>): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const email = useStore(sync.store, (state) => state.account?.email ?? '');
  // Fixed at mount, so that confirming does not swap the screen while it closes.
  const [isKeyUnsaved] = useState(useIsKeyUnsaved());

  if (isKeyUnsaved) {
    return <SaveKeyScreen onBack={navigation.goBack} onSaved={navigation.goBack} />;
  }
  return (
    <StepScreen
      illustration="key"
      title={t('key.title')}
      message={t('key.message', { email })}
      onBack={navigation.goBack}
      footer={<Button variant="secondary" label={t('common:done')} onPress={navigation.goBack} />}
    >
      <RecoveryKeyPanel />
      <InlineMessage message={t('key.warning')} />
    </StepScreen>
  );
}
