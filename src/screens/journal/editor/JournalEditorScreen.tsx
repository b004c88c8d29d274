import { useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { StackScreen } from '../../../components/StackScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useIsJournalLocked } from '../../../hooks/useIsJournalLocked';
import { useServices } from '../../../hooks/useServices';
import type { JournalEntry } from '../../../models/journalEntry';
import type { ScreenProps } from '../../../navigation/routes';
import { JournalLockGate } from '../../lock/JournalLockGate';
import { EntryForm } from './EntryForm';

export function JournalEditorScreen({ route }: ScreenProps<'JournalEditor'>): ReactNode {
  const entryId = route.params?.entryId;
  return (
    <JournalLockGate>
      {entryId === undefined ? (
        <EntryForm entry={null} />
      ) : (
        <StoredEntry key={entryId} entryId={entryId} />
      )}
    </JournalLockGate>
  );
}

function StoredEntry({ entryId }: { entryId: string }): ReactNode {
  const [entry, setEntry] = useState<JournalEntry | null>(null);

  // Once the entry is loaded the form stays mounted, whatever a lock or a deletion does to the row.
  return entry === null ? (
    <EntryLoader entryId={entryId} onLoad={setEntry} />
  ) : (
    <EntryForm entry={entry} />
  );
}

interface EntryLoaderProps {
  entryId: string;
  onLoad: (entry: JournalEntry) => void;
}

function EntryLoader({ entryId, onLoad }: EntryLoaderProps): ReactNode {
  const { t } = useTranslation(['journal', 'recentlyDeleted']);
  const navigation = useAppNavigation();
  const { journal } = useServices();
  const query = useDatabaseQuery({
    key: ['journalEntry', useId(), entryId, useIsJournalLocked()],
    tables: ['journal_entries'],
    read: () => journal.getEntry(entryId),
  });

  useLayoutEffect(() => {
    if (query.data) {
      onLoad(query.data);
    }
  }, [onLoad, query.data]);

  return (
    <StackScreen onClose={() => navigation.goBack()}>
      <QueryState query={query}>
        {(entry) =>
          entry === null && (
            <EmptyState
              illustration="trash"
              title={t('editor.unavailableTitle')}
              message={t('editor.unavailableMessage')}
            >
              <Button
                variant="secondary"
                label={t('recentlyDeleted:title')}
                onPress={() => navigation.navigate('RecentlyDeleted')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </StackScreen>
  );
}
