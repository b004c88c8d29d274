import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { PLAN_EFFORT_LIMIT } from '../../models/plan';

export function EffortWarning({ points }: { points: number }): ReactNode {
  const { t } = useTranslation('today');
  return points > PLAN_EFFORT_LIMIT && <Banner tone="warning" message={t('effort.warning')} />;
}
