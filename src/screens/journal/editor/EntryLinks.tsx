import { without } from 'lodash-es';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../../components/Chip';
import { TaskPickerSheet } from '../../../components/task/TaskPickerSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import type { EntryLink } from '../../../models/journalEntry';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { LinkChip } from '../LinkChip';
import { CheckInPickerSheet } from './CheckInPickerSheet';
import { LinksSheet } from './LinksSheet';

/** The chips of an entry's links, and the sheets that edit them. */
export function EntryLinks({ editor }: { editor: EntryEditor }): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useAppNavigation();
  const { journal } = useServices();
  const [openSheet, setOpenSheet] = useState<'links' | EntryLink['kind'] | null>(null);
  const linkedTaskIds = useStore(editor.store, (state) => state.fields.linkedTaskIds);
  const linkedCheckInIds = useStore(editor.store, (state) => state.fields.linkedCheckInIds);
  const { data: links = [] } = useDatabaseQuery({
    key: ['journalLinks', linkedTaskIds, linkedCheckInIds],
    tables: ['tasks', 'check_ins'],
    read: () => journal.listLinks({ linkedTaskIds, linkedCheckInIds }),
    keepsPreviousData: true,
  });
  const closeSheet = (): void => setOpenSheet(null);

  function openLink({ kind, id, target }: EntryLink): void {
    if (target === null) {
      setOpenSheet('links');
    } else if (kind === 'task') {
      navigation.navigate('TaskEditor', { taskId: id });
    } else {
      navigation.navigate('CheckInEditor', { checkInId: id });
    }
  }

  function removeLink({ id }: EntryLink): void {
    editor.changeFields({
      linkedTaskIds: without(linkedTaskIds, id),
      linkedCheckInIds: without(linkedCheckInIds, id),
    });
  }

  return (
    <>
      <Chip
        icon={Link}
        label={t('links.add')}
        isLabelHidden={links.length > 0}
        accessibilityLabel={links.length > 0 ? t('links.edit') : undefined}
        onPress={() => setOpenSheet('links')}
      />
      {links.map((link) => (
        <LinkChip key={link.id} link={link} onPress={() => openLink(link)} />
      ))}
      <LinksSheet
        isOpen={openSheet === 'links'}
        links={links}
        onAdd={setOpenSheet}
        onOpen={openLink}
        onRemove={removeLink}
        onClose={closeSheet}
      />
      <TaskPickerSheet
        isOpen={openSheet === 'task'}
        title={t('links.linkTasks')}
        status="all"
        initialSelectedIds={linkedTaskIds}
        getConfirmLabel={() => t('common:done')}
        onConfirm={(ids) => editor.changeFields({ linkedTaskIds: ids })}
        onClose={closeSheet}
      />
      <CheckInPickerSheet
        isOpen={openSheet === 'checkIn'}
        initialSelectedIds={linkedCheckInIds}
        onConfirm={(ids) => editor.changeFields({ linkedCheckInIds: ids })}
        onClose={closeSheet}
      />
    </>
  );
}
