import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function SaveFailedBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      message={t('saveFailed')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
