import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ConcealmentContext } from '../../../components/overlay/ConcealmentContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';

/** Saves before the screen closes, and asks when some input cannot be saved. */
export function SaveGuard({ editor }: { editor: EntryEditor }): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useAppNavigation();
  const hasUnsavedChanges = useStore(editor.store, (state) => state.hasUnsavedChanges);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavingRef = useRef(false);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    const isSaved = await editor.save();
    isSavingRef.current = false;
    if (isSaved) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  }

  function discardAndLeave(): void {
    editor.discardChanges();
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => void saveAndLeave(data.action));

  // The sheet shows no journal text, and the lock screen's close button needs it too.
  return (
    <ConcealmentContext value={false}>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('editor.leaveTitle')}
        message={t('editor.leaveMessage')}
        confirmLabel={t('common:discardChanges.confirm')}
        cancelLabel={t('common:discardChanges.cancel')}
        isDestructive
        onConfirm={discardAndLeave}
        onClose={() => setBlockedAction(null)}
      />
    </ConcealmentContext>
  );
}
