import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useExclusiveAction } from '../../../hooks/useAction';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { useDeletionToast } from '../useDeletionToast';

interface EntryActionsSheetProps {
  editor: EntryEditor;
  isOpen: boolean;
  onShowVersions: () => void;
  onDeleted: () => void;
  onClose: () => void;
}

export function EntryActionsSheet({
  editor,
  onShowVersions,
  onDeleted,
  ...sheetProps
}: EntryActionsSheetProps): ReactNode {
  const { t } = useTranslation('journal');
  const { runAction } = useExclusiveAction();
  const showDeletionToast = useDeletionToast();

  async function deleteEntry(): Promise<void> {
    await editor.deleteEntry();
    onDeleted();
    showDeletionToast({ id: editor.entryId, title: editor.store.getState().fields.title.trim() });
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('editor.actionsTitle')}
      options={[
        { value: 'versions', label: t('versions.title'), icon: History },
        { value: 'delete', label: t('editor.deleteEntry'), icon: Trash, isDestructive: true },
      ]}
      onSelect={(action) => (action === 'delete' ? runAction(deleteEntry) : onShowVersions())}
    />
  );
}
