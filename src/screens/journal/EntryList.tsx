import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { SectionLabel } from '../../components/SectionLabel';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { EntrySummary } from '../../models/journalEntry';
import { getStartOfMonth, type CalendarDate } from '../../models/time';
import { EntryCard } from './EntryCard';
import { OnThisDay } from './OnThisDay';
import { useDeletionToast } from './useDeletionToast';
import { useEntryList } from './useEntryList';

/** An entry, or the first day of the month whose entries follow. */
type ListItem = EntrySummary | CalendarDate;

function insertMonths(entries: EntrySummary[]): ListItem[] {
  const months = entries.map((entry) => getStartOfMonth(entry.localDate));
  return entries.flatMap((entry, index) =>
    months[index] === months[index - 1] ? [entry] : [getStartOfMonth(entry.localDate), entry],
  );
}

export function EntryList(): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('journal');
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { journal } = useServices();
  const runAction = useAction();
  const showDeletionToast = useDeletionToast();
  const { query, loadNextPage } = useEntryList({});

  const openEntry = useCallback(
    (entry: EntrySummary) => navigation.navigate('JournalEditor', { entryId: entry.id }),
    [navigation],
  );
  const deleteEntry = useCallback(
    (entry: EntrySummary) =>
      runAction(async () => {
        await journal.deleteEntry(entry.id);
        showDeletionToast(entry);
      }),
    [journal, runAction, showDeletionToast],
  );

  return (
    <QueryState query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.empty}>
            <EmptyState
              illustration="journal"
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                label={t('empty.action')}
                onPress={() => navigation.navigate('JournalEditor')}
              />
            </EmptyState>
          </ScrollView>
        ) : (
          <FlashList
            data={insertMonths(entries)}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) => typeof item}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={screenStyles.listContent}
            ListHeaderComponent={<OnThisDay onPress={openEntry} />}
            onEndReached={loadNextPage}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <SectionLabel label={formatter.formatMonthAndYear(item)} />
              ) : (
                <EntryCard entry={item} onPress={openEntry} onDelete={deleteEntry} />
              )
            }
          />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
