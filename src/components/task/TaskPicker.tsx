import { FlashList } from '@shopify/flash-list';
import { uniqBy, xor } from 'lodash-es';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useAction';
import { useCategories } from '../../hooks/useCategories';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { findCategoryById } from '../../models/category';
import { MAX_TASK_TITLE_LENGTH, type Task } from '../../models/task';
import type { TaskCursor } from '../../models/taskList';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { getRowPosition, GroupedRow } from '../GroupedRow';
import { InlineMessage } from '../InlineMessage';
import { ListRow } from '../ListRow';
import { QueryState } from '../QueryState';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import { SheetFooter } from '../Sheet';
import { useScreenStyles } from '../useScreenStyles';
import { SelectableTaskRow } from './TaskRow';

export interface TaskPickerProps {
  status: 'open' | 'all';
  initialSelectedIds?: readonly string[];
  excludedIds?: readonly string[];
  getConfirmLabel?: (selectedCount: number) => string;
  /** Called after `onClose`, with the ids in the order of selection. */
  onConfirm: (ids: string[]) => void;
  onClose: () => void;
}

export function TaskPicker({
  status,
  initialSelectedIds = [],
  excludedIds = [],
  getConfirmLabel,
  onConfirm,
  onClose,
}: TaskPickerProps): ReactNode {
  const styles = useStyles();
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const { tasks } = useServices();
  const { runAction } = useExclusiveAction();
  const categories = useCategories();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState([...initialSelectedIds]);
  const [createdTasks, setCreatedTasks] = useState<Task[]>([]);
  const title = searchText.trim();
  const isTitleTooLong = title.length > MAX_TASK_TITLE_LENGTH;

  const { query, loadNextPage } = usePagedQuery<Task, TaskCursor>({
    key: ['taskPicker', status, title],
    tables: ['tasks'],
    readPage: (cursor) => tasks.listTasks({ status, query: title }, cursor),
    keepsPreviousData: true,
  });

  const toggleSelection = useCallback(
    (task: Task) => setSelectedIds((ids) => xor(ids, [task.id])),
    [],
  );

  async function createTask(): Promise<void> {
    const task = await tasks.createTask({ title });
    setCreatedTasks((previousTasks) => [task, ...previousTasks]);
    toggleSelection(task);
    setSearchText('');
  }

  // A task that was created here stays on top, because its own position may be pages away.
  function listVisibleTasks(loadedTasks: Task[]): Task[] {
    const pinnedTasks = title === '' ? createdTasks : [];
    return uniqBy([...pinnedTasks, ...loadedTasks], 'id').filter(
      (task) => !excludedIds.includes(task.id),
    );
  }

  const selectedCount = selectedIds.length;
  const defaultConfirmLabel =
    selectedCount === 0 ? t('common:add') : t('picker.confirm', { count: selectedCount });

  return (
    <>
      <View style={[screenStyles.gutter, styles.header]}>
        <SearchField
          placeholder={t('picker.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {isTitleTooLong && (
          <InlineMessage
            tone="danger"
            message={t('common:tooLong', { limit: MAX_TASK_TITLE_LENGTH })}
          />
        )}
        {title !== '' && !isTitleTooLong && (
          <RowGroup>
            <ListRow
              icon={Plus}
              title={t('picker.create', { title })}
              titleLineCount={2}
              trailing={null}
              onPress={() => runAction(createTask)}
            />
          </RowGroup>
        )}
      </View>
      <View style={styles.list}>
        <QueryState query={query}>
          {(loadedTasks) => {
            const visibleTasks = listVisibleTasks(loadedTasks);
            return (
              <FlashList
                data={visibleTasks}
                keyExtractor={(task) => task.id}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={screenStyles.listContent}
                onEndReached={loadNextPage}
                ListEmptyComponent={
                  title === '' ? (
                    <EmptyState
                      size="compact"
                      illustration="tasks"
                      title={t('picker.emptyTitle')}
                      message={t('picker.emptyMessage')}
                    />
                  ) : (
                    <EmptyState size="compact" illustration="search" title={t('noResults.title')} />
                  )
                }
                renderItem={({ item: task, index }) => (
                  <GroupedRow position={getRowPosition(index, visibleTasks.length)}>
                    <SelectableTaskRow
                      task={task}
                      category={findCategoryById(categories, task.categoryId)}
                      isSelected={selectedIds.includes(task.id)}
                      onPress={toggleSelection}
                    />
                  </GroupedRow>
                )}
              />
            );
          }}
        </QueryState>
      </View>
      <SheetFooter>
        <Button
          label={getConfirmLabel?.(selectedCount) ?? defaultConfirmLabel}
          isDisabled={selectedCount === 0 && initialSelectedIds.length === 0}
          onPress={() => {
            onClose();
            onConfirm(selectedIds);
          }}
        />
      </SheetFooter>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  list: { flex: 1 },
}));
