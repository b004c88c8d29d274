import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import type { EntryCursor, EntryFilter, EntrySummary } from '../../models/journalEntry';

export function useEntryList(
  filter: EntryFilter,
): ReturnType<typeof usePagedQuery<EntrySummary, EntryCursor>> {
  const { journal } = useServices();
  return usePagedQuery<EntrySummary, EntryCursor>({
    key: ['journalEntries', filter, useIsJournalLocked()],
    tables: ['journal_entries', 'journal_versions', 'tasks', 'check_ins'],
    readPage: (cursor) => journal.listEntries(filter, cursor),
  });
}
