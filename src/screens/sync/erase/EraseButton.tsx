import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useToast } from '../../../components/useToast';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSyncAction } from '../useSyncAction';

/** `none` means that this phone has no sync account. */
export type SyncedCopiesChoice = 'none' | 'keep' | 'remove';

export function EraseButton({ choice }: { choice: SyncedCopiesChoice }): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const { dataErasure } = useServices();
  const { runAction, isRunning, errorMessage, clearError } = useSyncAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    clearError();
  }

  async function eraseAllData(): Promise<void> {
    const erasesSyncedCopies = choice === 'remove';
    if (await dataErasure.eraseAllData({ erasesSyncedCopies })) {
      closeSheet();
      navigation.popToTop();
      showToast({ message: erasesSyncedCopies ? t('erase.doneRemove') : t('erase.doneLocal') });
    }
  }

  return (
    <>
      <Button variant="danger" label={t('erase.title')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('erase.confirmTitle')}
        message={t(`erase.confirmMessages.${choice}`)}
        confirmLabel={t('erase.confirm')}
        isDestructive
        isLoading={isRunning}
        error={errorMessage && t('erase.serverFailed', { reason: errorMessage })}
        onConfirm={() => runAction(eraseAllData)}
        onClose={closeSheet}
      />
    </>
  );
}
