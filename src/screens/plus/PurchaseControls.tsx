import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { MessageTone } from '../../components/messageTones';
import { useExclusiveAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { PriceLine } from './PriceLine';

interface Notice {
  message: string;
  tone: MessageTone;
}

export function PurchaseControls(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('plus');
  const { plus } = useServices();
  const navigation = useAppNavigation();
  const priceQuery = useQuery({ queryKey: ['plusPrice'], queryFn: () => plus.getPrice() });
  const purchasing = useExclusiveAction();
  const restoring = useExclusiveAction();
  const [notice, setNotice] = useState<Notice | null>(null);

  function showNotice(message: string, status: string): void {
    setNotice({ message, tone: status === 'failed' ? 'danger' : 'info' });
  }

  async function purchasePlus(): Promise<void> {
    setNotice(null);
    const status = await plus.purchase();
    if (status === 'pending' || status === 'failed') {
      showNotice(t(`purchaseStatuses.${status}`), status);
    }
  }

  async function restorePlus(): Promise<void> {
    setNotice(null);
    const status = await plus.restore();
    showNotice(t(`restoreStatuses.${status}`), status);
  }

  return (
    <View style={styles.controls}>
      {notice && <Banner {...notice} />}
      <PriceLine priceQuery={priceQuery} />
      <Button
        label={t('subscribe')}
        isLoading={purchasing.isRunning}
        isDisabled={!priceQuery.isSuccess || restoring.isRunning}
        onPress={() => purchasing.runAction(purchasePlus)}
      />
      <View style={styles.links}>
        <Button
          label={t('terms')}
          variant="ghost"
          size="compact"
          onPress={() => navigation.navigate('Document', { name: 'terms' })}
        />
        <Button
          label={t('restore')}
          variant="ghost"
          size="compact"
          isLoading={restoring.isRunning}
          isDisabled={purchasing.isRunning}
          onPress={() => restoring.runAction(restorePlus)}
        />
        <Button
          label={t('privacy')}
          variant="ghost"
          size="compact"
          onPress={() => navigation.navigate('Document', { name: 'privacy' })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
}));
