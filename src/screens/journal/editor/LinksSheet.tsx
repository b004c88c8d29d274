import ListChecks from 'lucide-react-native/icons/list-checks';
import Smile from 'lucide-react-native/icons/smile';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoodFace } from '../../../components/artwork/MoodFace';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import type { EntryLink } from '../../../models/journalEntry';
import { toWallTime } from '../../../models/time';
import { getLinkIcon } from '../getLinkIcon';
import { useLinkLabel } from '../useLinkLabel';

interface LinkActions {
  onOpen: (link: EntryLink) => void;
  onRemove: (link: EntryLink) => void;
}

function LinkRow({ link, onOpen, onRemove }: LinkActions & { link: EntryLink }): ReactNode {
  const { t } = useTranslation('journal');
  const formatter = useFormatter();
  const today = useToday();
  const label = useLinkLabel(link);

  function getSubtitle(): string {
    if (link.target === null) {
      return t('links.unavailableDetail');
    }
    if (link.kind === 'checkIn') {
      return formatter.formatDayAndTime(toWallTime(link.target.at, link.target.utcOffset), today);
    }
    return t(link.target.status === 'done' ? 'links.doneTask' : 'links.openTask');
  }

  return (
    <ListRow
      title={label}
      titleLineCount={2}
      subtitle={getSubtitle()}
      icon={getLinkIcon(link)}
      iconTone="muted"
      leading={link.kind === 'checkIn' && link.target && <MoodFace mood={link.target.mood} />}
      onPress={link.target === null ? undefined : () => onOpen(link)}
      accessory={
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel={t('links.remove', { name: label })}
          onPress={() => onRemove(link)}
        />
      }
    />
  );
}

interface LinksSheetProps extends LinkActions {
  isOpen: boolean;
  links: EntryLink[];
  onAdd: (kind: EntryLink['kind']) => void;
  onClose: () => void;
}

export function LinksSheet({
  isOpen,
  links,
  onAdd,
  onClose,
  ...linkActions
}: LinksSheetProps): ReactNode {
  const { t } = useTranslation('journal');
  return (
    <Sheet isOpen={isOpen} title={t('links.title')} onClose={onClose}>
      {links.length === 0 ? (
        <Text tone="muted">{t('links.hint')}</Text>
      ) : (
        <RowGroup>
          {links.map((link) => (
            <LinkRow key={link.id} link={link} {...linkActions} />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ListRow icon={ListChecks} title={t('links.linkTasks')} onPress={() => onAdd('task')} />
        <ListRow icon={Smile} title={t('links.linkCheckIns')} onPress={() => onAdd('checkIn')} />
      </RowGroup>
    </Sheet>
  );
}
