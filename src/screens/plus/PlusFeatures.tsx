import { useQuery } from '@tanstack/react-query';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useDevice } from '../../hooks/useDevice';

export function PlusFeatures(): ReactNode {
  const { t } = useTranslation('plus');
  const { planModel } = useDevice();
  const { data: availability = 'available' } = useQuery({
    queryKey: ['paywallModelAvailability'],
    queryFn: () => planModel.getAvailability(),
  });
  const aiWarning = availability === 'available' ? null : t(`aiUnavailable.${availability}`);

  return (
    <RowGroup>
      <ListRow
        icon={Sparkles}
        title={t('features.aiPlans.title')}
        subtitle={aiWarning ?? t('features.aiPlans.subtitle')}
        subtitleTone={aiWarning === null ? 'muted' : 'warning'}
        iconTone={aiWarning === null ? 'primary' : 'warning'}
      />
      <ListRow
        icon={Target}
        title={t('features.focusWidget.title')}
        subtitle={t('features.focusWidget.subtitle')}
      />
      <ListRow
        icon={Smile}
        title={t('features.moodWidget.title')}
        subtitle={t('features.moodWidget.subtitle')}
      />
    </RowGroup>
  );
}
