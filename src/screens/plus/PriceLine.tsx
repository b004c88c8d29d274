import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import type { StorePrice } from '../../device/Billing';

export function PriceLine({ priceQuery }: { priceQuery: UseQueryResult<StorePrice> }): ReactNode {
  const { t } = useTranslation(['plus', 'common']);

  if (priceQuery.isSuccess) {
    return (
      <Text variant="secondary" tone="muted" align="center">
        <Text variant="heading">{priceQuery.data.displayPrice}</Text>{' '}
        {t(`periods.${priceQuery.data.period}`)}
      </Text>
    );
  }
  if (priceQuery.isFetching) {
    return (
      <Text tone="muted" align="center">
        {t('loadingPrice')}
      </Text>
    );
  }
  return (
    <Banner
      tone="warning"
      message={t('priceUnavailable')}
      action={{ label: t('common:retry'), onPress: () => void priceQuery.refetch() }}
    />
  );
}
