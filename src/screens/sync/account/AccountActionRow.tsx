import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/useToast';
import { useSyncAction } from '../useSyncAction';

interface AccountActionRowProps {
  name: 'signOut' | 'signOutOthers' | 'deleteAccount';
  icon: LucideIcon;
  isDestructive?: boolean;
  action: () => Promise<void>;
}

/** A row whose action runs after a confirmation, and reports its result. */
export function AccountActionRow({
  name,
  icon,
  isDestructive,
  action,
}: AccountActionRowProps): ReactNode {
  const { t } = useTranslation('sync');
  const { showToast } = useToast();
  const { runAction, isRunning, errorMessage, clearError } = useSyncAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
    clearError();
  }

  async function confirmAction(): Promise<void> {
    await action();
    closeSheet();
    showToast({ message: t(`account.${name}.done`) });
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`account.${name}.row`)}
        isDestructive={isDestructive}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t(`account.${name}.title`)}
        message={t(`account.${name}.message`)}
        confirmLabel={t(`account.${name}.confirm`)}
        isDestructive={isDestructive}
        isLoading={isRunning}
        error={errorMessage}
        onConfirm={() => runAction(confirmAction)}
        onClose={closeSheet}
      />
    </>
  );
}
