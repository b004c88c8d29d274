import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tag from 'lucide-react-native/icons/tag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../components/artwork/MoodFace';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { DeletedItem } from '../../models/deletedItem';
import { useItemLabels } from './useItemLabels';

const ICON_BY_KIND = {
  task: ListChecks,
  category: Tag,
  checkIn: undefined,
  journalEntry: NotebookPen,
};

interface DeletedItemRowProps {
  item: DeletedItem;
  onPress: (item: DeletedItem) => void;
  onRestore: (item: DeletedItem) => void;
}

export const DeletedItemRow = memo(function DeletedItemRow({
  item,
  onPress,
  onRestore,
}: DeletedItemRowProps): ReactNode {
  const { t } = useTranslation('recentlyDeleted');
  const { title, caption } = useItemLabels(item);
  const isUntitledEntry = item.kind === 'journalEntry' && item.title === '';
  return (
    <ListRow
      icon={ICON_BY_KIND[item.kind]}
      iconTone="muted"
      leading={item.mood !== null && <MoodFace mood={item.mood} />}
      title={(isUntitledEntry && item.excerpt) || title}
      titleLineCount={2}
      subtitle={caption}
      onPress={() => onPress(item)}
      accessory={
        <IconButton
          icon={Undo2}
          variant="tint"
          accessibilityLabel={t('restoreItem', { title })}
          onPress={() => onRestore(item)}
        />
      }
    />
  );
});
