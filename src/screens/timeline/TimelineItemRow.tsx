import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInRow } from '../../components/checkIn/CheckInRow';
import { GroupedRow, type RowPosition } from '../../components/GroupedRow';
import { IconTile } from '../../components/IconTile';
import { TimedRow } from '../../components/TimedRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { toWallTime } from '../../models/time';
import type { TimelineItem, TimelineItemOf } from '../../models/timeline';

interface TimelineItemRowProps {
  item: TimelineItem;
  position: RowPosition;
  categoryName?: string;
  onPress: (item: TimelineItem) => void;
}

export const TimelineItemRow = memo(function TimelineItemRow({
  item,
  position,
  categoryName,
  onPress,
}: TimelineItemRowProps): ReactNode {
  return (
    <GroupedRow position={position}>
      {item.kind === 'checkIn' && (
        <CheckInRow checkIn={item.checkIn} onPress={() => onPress(item)} />
      )}
      {item.kind === 'task' && (
        <CompletedTaskRow item={item} categoryName={categoryName} onPress={() => onPress(item)} />
      )}
      {item.kind === 'entry' && <EntryRow item={item} onPress={() => onPress(item)} />}
    </GroupedRow>
  );
});

function useItemTime({ at, utcOffset }: TimelineItemOf<'task' | 'entry'>): string {
  return useFormatter().formatTime(toWallTime(at, utcOffset).minuteOfDay);
}

interface CompletedTaskRowProps {
  item: TimelineItemOf<'task'>;
  categoryName?: string;
  onPress: () => void;
}

function CompletedTaskRow({ item, categoryName, onPress }: CompletedTaskRowProps): ReactNode {
  const { t } = useTranslation('timeline');
  return (
    <TimedRow
      leading={<IconTile icon={Check} tone="success" />}
      title={item.title}
      time={useItemTime(item)}
      subtitle={
        categoryName ? t('completedInCategory', { category: categoryName }) : t('completed')
      }
      onPress={onPress}
    />
  );
}

function EntryRow({
  item,
  onPress,
}: {
  item: TimelineItemOf<'entry'>;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('timeline');
  const time = useItemTime(item);
  // The lock hides a loaded preview in the same frame, before the list has been read again.
  const preview = useIsJournalLocked() ? null : item.preview;

  return preview === null ? (
    <TimedRow
      leading={<IconTile icon={Lock} tone="muted" />}
      title={t('lockedEntry')}
      time={time}
      subtitle={t('tapToUnlock')}
      onPress={onPress}
    />
  ) : (
    <TimedRow
      leading={<IconTile icon={BookOpen} />}
      title={preview.title || t('untitledEntry')}
      time={time}
      subtitle={preview.excerpt.replace(/\s+/g, ' ') || t('journal')}
      onPress={onPress}
    />
  );
}
