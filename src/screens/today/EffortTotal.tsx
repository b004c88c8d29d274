import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { PLAN_EFFORT_LIMIT } from '../../models/plan';

interface EffortProps {
  points: number;
}

export function EffortTotal({ points }: EffortProps): ReactNode {
  const { t } = useTranslation('today');
  const isOverLimit = points > PLAN_EFFORT_LIMIT;
  return (
    <Text
      variant={isOverLimit ? 'secondaryStrong' : 'secondary'}
      tone={isOverLimit ? 'warning' : 'muted'}
    >
      {t('effort.total', { points, limit: PLAN_EFFORT_LIMIT })}
    </Text>
  );
}

export function EffortWarning({ points }: EffortProps): ReactNode {
  const { t } = useTranslation('today');
  return points > PLAN_EFFORT_LIMIT && <Banner tone="warning" message={t('effort.warning')} />;
}
