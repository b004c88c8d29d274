import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { getRowPosition, GroupedRow } from '../../components/GroupedRow';
import { ConcealmentContext } from '../../components/overlay/ConcealmentContext';
import { QueryState } from '../../components/QueryState';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useToast } from '../../components/useToast';
import { useAction, useExclusiveAction } from '../../hooks/useAction';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { RETENTION_DAY_COUNT, type DeletedItem, type TrashCursor } from '../../models/deletedItem';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { UnlockBanner } from '../journal/UnlockBanner';
import { DeletedItemRow } from './DeletedItemRow';
import { DeletedItemSheet } from './DeletedItemSheet';

export function RecentlyDeletedScreen({ navigation }: ScreenProps<'RecentlyDeleted'>): ReactNode {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('recentlyDeleted');
  const { recentlyDeleted } = useServices();
  const { showToast } = useToast();
  const runAction = useAction();
  const erasure = useExclusiveAction();
  const isJournalLocked = useIsJournalLocked();
  const [selectedItem, setSelectedItem] = useState<DeletedItem | null>(null);
  const [isConfirmingErasure, setIsConfirmingErasure] = useState(false);
  const { query, loadNextPage } = usePagedQuery<DeletedItem, TrashCursor>({
    key: ['recentlyDeleted', isJournalLocked],
    tables: ['tasks', 'categories', 'check_ins', 'journal_entries'],
    readPage: (cursor) => recentlyDeleted.listItems(cursor),
  });
  const hasItems = Boolean(query.data?.length);
  const explanation = t('explanation', { count: RETENTION_DAY_COUNT });

  const restoreItem = useCallback(
    (item: DeletedItem) =>
      runAction(async () => {
        const isRestored = await recentlyDeleted.restoreItem(item);
        showToast({
          message: isRestored ? t('restored', { kind: t(`kinds.${item.kind}`) }) : t('expired'),
        });
      }),
    [recentlyDeleted, runAction, showToast, t],
  );

  async function eraseAllItems(): Promise<void> {
    await recentlyDeleted.eraseAllItems();
    setIsConfirmingErasure(false);
  }

  return (
    <StackScreen
      title={t('title')}
      onBack={() => navigation.goBack()}
      footer={
        hasItems && (
          <Button
            variant="dangerGhost"
            label={t('eraseAll')}
            onPress={() => setIsConfirmingErasure(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(items) => (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={screenStyles.listContent}
            onEndReached={loadNextPage}
            ListHeaderComponent={
              <View style={styles.header}>
                {hasItems && (
                  <Text variant="secondary" tone="muted">
                    {explanation}
                  </Text>
                )}
                <UnlockBanner message={t('locked')} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState illustration="trash" title={t('emptyTitle')} message={explanation} />
            }
            renderItem={({ item, index }) => (
              <GroupedRow position={getRowPosition(index, items.length)}>
                <DeletedItemRow item={item} onPress={setSelectedItem} onRestore={restoreItem} />
              </GroupedRow>
            )}
          />
        )}
      </QueryState>
      {selectedItem && (
        <ConcealmentContext value={isJournalLocked && selectedItem.kind === 'journalEntry'}>
          <DeletedItemSheet
            item={selectedItem}
            onRestore={restoreItem}
            onClose={() => setSelectedItem(null)}
          />
        </ConcealmentContext>
      )}
      <ConfirmSheet
        isOpen={isConfirmingErasure}
        title={t('eraseAllTitle')}
        message={t('eraseAllMessage')}
        confirmLabel={t('eraseAll')}
        isDestructive
        isLoading={erasure.isRunning}
        onConfirm={() => erasure.runAction(eraseAllItems)}
        onClose={() => setIsConfirmingErasure(false)}
      />
    </StackScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
