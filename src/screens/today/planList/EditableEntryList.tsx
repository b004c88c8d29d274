import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { shortenTitle } from '../../../hooks/useTaskActions';
import type { PlanEntry } from '../../../models/plan';
import { ListFootnote } from '../ListFootnote';
import { EditableEntryRow } from './EditableEntryRow';
import { SortableEntryList, type ScrollRef } from './SortableEntryList';
import { listMovableTaskIds, MOVE_NAMES, useMoveEntry } from './useEntryMoves';

const MOVE_ICONS = { moveToTop: ArrowUpToLine, moveUp: ArrowUp, moveDown: ArrowDown };

interface EditableEntryListProps {
  entries: PlanEntry[];
  scrollRef: ScrollRef;
  onReorder: (taskIds: string[]) => void;
  onRemove: (entry: PlanEntry) => void;
}

/** Shows a control for every edit, so that none needs a swipe, a long press or a drag. */
export function EditableEntryList({
  entries,
  scrollRef,
  onReorder,
  onRemove,
}: EditableEntryListProps): ReactNode {
  const { t } = useTranslation('today');
  const moveEntry = useMoveEntry(entries, onReorder);
  // The entry outlasts `isMenuOpen`, so that the sheet keeps its title while it closes.
  const [menuEntry, setMenuEntry] = useState<PlanEntry>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = useCallback((entry: PlanEntry) => {
    setMenuEntry(entry);
    setIsMenuOpen(true);
  }, []);
  const renderRow = useCallback(
    (entry: PlanEntry) => (
      <EditableEntryRow entry={entry} onMove={moveEntry} onRemove={onRemove} onPress={openMenu} />
    ),
    [moveEntry, onRemove, openMenu],
  );
  const movableTaskIds = listMovableTaskIds(entries);

  return (
    <>
      <SortableEntryList
        entries={entries}
        renderRow={renderRow}
        activationDelayMs={0}
        scrollRef={scrollRef}
        onReorder={onReorder}
      />
      <ListFootnote text={t('plan.editHint')} />
      {menuEntry && (
        <OptionSheet
          isOpen={isMenuOpen}
          title={shortenTitle(menuEntry.task?.title ?? t('plan.absentTask'))}
          options={MOVE_NAMES.map((move) => ({
            value: move,
            label: t(`plan.${move}`),
            icon: MOVE_ICONS[move],
            isDisabled: menuEntry.taskId === movableTaskIds.at(move === 'moveDown' ? -1 : 0),
          }))}
          onSelect={(move) => moveEntry(menuEntry.taskId, move)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
