import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { useToast } from '../../../components/useToast';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { toLocalDate } from '../../../models/time';

export function PlusSection(): ReactNode {
  const { t } = useTranslation('plus');
  const { plus, device } = useServices();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { showToast } = useToast();
  const { runAction, isRunning } = useExclusiveAction();
  const { isPlusActive, expiresAt } = useStore(plus.store);
  const hasStore = device.billing.isAvailable;

  function describeSubscription(): string | undefined {
    if (!isPlusActive) {
      return hasStore ? t('settings.buyDetail') : t('settings.unavailableDetail');
    }
    if (expiresAt === null) {
      return undefined;
    }
    return t('settings.activeUntil', {
      date: formatter.formatShortDate(toLocalDate(expiresAt, device.clock)),
    });
  }

  async function restorePlus(): Promise<void> {
    const status = await plus.restore();
    showToast({
      message: t(`restoreStatuses.${status}`),
      tone: status === 'failed' ? 'danger' : undefined,
    });
  }

  return (
    <>
      <SectionLabel label={t('title')} />
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title={isPlusActive ? t('settings.active') : t('settings.buy')}
          subtitle={describeSubscription()}
          onPress={() => navigation.navigate('Paywall')}
        />
        {hasStore && (
          <ListRow
            icon={RotateCcw}
            title={t('settings.restore')}
            trailing={null}
            isDisabled={isRunning}
            onPress={() => runAction(restorePlus)}
          />
        )}
        {hasStore && (
          <ListRow
            icon={CreditCard}
            title={t('settings.manage')}
            isDisabled={isRunning}
            onPress={() => runAction(() => plus.manage())}
          />
        )}
      </RowGroup>
    </>
  );
}
