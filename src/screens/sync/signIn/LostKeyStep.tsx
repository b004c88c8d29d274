import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { StepScreen } from '../../../components/StepScreen';
import type { StepProps } from './StepProps';

export function LostKeyStep({ flow, onBack }: StepProps): ReactNode {
  const { t } = useTranslation('sync');
  const { email } = flow.store.getState();

  return (
    <StepScreen
      illustration="search"
      title={t('lostKey.title')}
      message={t('lostKey.message')}
      onBack={onBack}
      footer={
        <>
          <Button label={t('lostKey.found')} onPress={onBack} />
          <Button
            variant="ghost"
            label={t('lostKey.noPhone')}
            onPress={() => flow.showStep('eraseCloud')}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow icon={Settings} title={t('lostKey.steps.open')} />
        <ListRow icon={ShieldCheck} title={t('lostKey.steps.account', { email })} />
        <ListRow icon={KeyRound} title={t('lostKey.steps.show')} />
      </RowGroup>
    </StepScreen>
  );
}
