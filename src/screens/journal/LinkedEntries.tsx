import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { useServices } from '../../hooks/useServices';
import { useEntryList } from './useEntryList';

/**
 * Lists the entries that link to a task or a check-in. While the journal is locked it looks the same
 * whether or not there are any.
 */
export function LinkedEntries({ targetId }: { targetId: string }): ReactNode {
  const { t } = useTranslation('journal');
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  const { locks } = useServices();
  const runAction = useAction();
  const isLocked = useIsJournalLocked();
  const { query, loadNextPage } = useEntryList({ targetId });
  const entries = query.data ?? [];

  if (!isLocked && entries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionLabel label={t('linkedEntries.title')} />
      <RowGroup>
        {isLocked && (
          <ListRow
            icon={Lock}
            iconTone="muted"
            title={t('linkedEntries.locked')}
            subtitle={t('linkedEntries.unlock')}
            onPress={() => runAction(() => locks.unlockJournal())}
          />
        )}
        {entries.map(({ id, title, excerpt, localDate }) => (
          <ListRow
            key={id}
            icon={NotebookPen}
            title={title || excerpt || t('untitled')}
            titleLineCount={2}
            subtitle={formatter.formatDayHeading(localDate, today)}
            onPress={() => navigation.navigate('JournalEditor', { entryId: id })}
          />
        ))}
        {query.hasNextPage && (
          <ListRow title={t('linkedEntries.showMore')} trailing={null} onPress={loadNextPage} />
        )}
      </RowGroup>
    </View>
  );
}
