import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Set it once the record is saved or deleted: the guard then closes the screen without asking. */
  isFinished?: boolean;
}

/** Asks before the screen that renders it closes with unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
  isFinished = false,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
