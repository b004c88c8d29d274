import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getRowPosition, GroupedRow } from '../../components/GroupedRow';
import { QueryState } from '../../components/QueryState';
import { useAnnounce } from '../../components/useAnnounce';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import type { SearchCursor, SearchKind, SearchResult } from '../../models/searchResult';
import { spacing } from '../../theme/tokens';
import { UnlockBanner } from '../journal/UnlockBanner';
import { SearchResultRow } from './SearchResultRow';

/** Keeps fast typing from queueing one scan of the database per keystroke. */
const TYPING_DELAY_MS = 80;

interface SearchResultsProps {
  query: string;
  kind: SearchKind | undefined;
  onSearchAll: () => void;
}

export function SearchResults({
  query: typedQuery,
  kind,
  onSearchAll,
}: SearchResultsProps): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('search');
  const navigation = useAppNavigation();
  const { search } = useServices();
  const isJournalLocked = useIsJournalLocked();
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const [query, setQuery] = useState(typedQuery);
  const { query: results, loadNextPage } = usePagedQuery<SearchResult, SearchCursor>({
    key: ['search', query, kind, isJournalLocked],
    tables: ['tasks', 'check_ins', 'journal_entries'],
    readPage: (cursor) => search.listResults({ query, kind }, cursor),
    keepsPreviousData: true,
  });
  const wasSearched = query !== '' && !(isJournalLocked && kind === 'journalEntry');
  const hasNoMatches = wasSearched && !results.isPlaceholderData && results.data?.length === 0;
  useAnnounce(hasNoMatches ? t('noResults.title') : undefined);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, kind]);

  const openResult = useCallback(
    (result: SearchResult) => {
      if (result.kind === 'task') {
        navigation.navigate('TaskEditor', { taskId: result.id });
      } else if (result.kind === 'checkIn') {
        navigation.navigate('CheckInEditor', { checkInId: result.id });
      } else {
        navigation.navigate('JournalEditor', { entryId: result.id });
      }
    },
    [navigation],
  );

  const lockNotice = (kind === undefined || kind === 'journalEntry') && (
    <UnlockBanner message={t('locked')} style={styles.lockNotice} />
  );

  return (
    <QueryState query={results}>
      {(items) =>
        items.length > 0 ? (
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={(result) => result.id}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={screenStyles.listContent}
            ListHeaderComponent={<>{lockNotice}</>}
            onEndReached={loadNextPage}
            renderItem={({ item, index }) => (
              <GroupedRow position={getRowPosition(index, items.length)}>
                <SearchResultRow result={item} onPress={openResult} />
              </GroupedRow>
            )}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={screenStyles.listContent}
          >
            {lockNotice}
            <View style={styles.empty}>
              {hasNoMatches && (
                <EmptyState
                  size="compact"
                  illustration="search"
                  title={t('noResults.title')}
                  message={t('noResults.message')}
                >
                  {kind && (
                    <Button
                      variant="secondary"
                      label={t('placeholders.all')}
                      onPress={onSearchAll}
                    />
                  )}
                </EmptyState>
              )}
              {query === '' && (
                <EmptyState
                  size="compact"
                  illustration="search"
                  title={t('start.title')}
                  message={t('start.message')}
                />
              )}
            </View>
          </ScrollView>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  lockNotice: { marginBottom: spacing.md },
  empty: { paddingTop: spacing.xxxl },
});
