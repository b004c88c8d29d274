import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { JournalEntry } from '../../models/journalEntry';

/** Returns a stable function that offers to undo the deletion of an entry. */
export function useDeletionToast(): (entry: Pick<JournalEntry, 'id' | 'title'>) => void {
  const { t } = useTranslation(['journal', 'common']);
  const { journal, locks } = useServices();
  const { showToast } = useToast();
  const runAction = useAction();

  return useCallback(
    ({ id, title }) => {
      // A toast is drawn above the journal's lock screen, and can outlast the unlock.
      const isTitleShown = title !== '' && !locks.store.getState().isJournalLockOn;
      showToast({
        message: isTitleShown ? t('deleted', { title }) : t('deletedUntitled'),
        actions: [
          { label: t('common:undo'), onPress: () => runAction(() => journal.undeleteEntry(id)) },
        ],
      });
    },
    [journal, locks, runAction, showToast, t],
  );
}
