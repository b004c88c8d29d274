import { FlashList } from '@shopify/flash-list';
import { xor } from 'lodash-es';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { getRowPosition, GroupedRow } from '../../components/GroupedRow';
import { SheetFooter } from '../../components/Sheet';
import { SelectableTaskRow } from '../../components/task/TaskRow';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useCategories } from '../../hooks/useCategories';
import { findCategoryById } from '../../models/category';
import type { Task } from '../../models/task';

interface OfferChooserProps {
  tasks: Task[];
  onConfirm: (taskIds: string[]) => void;
}

export function OfferChooser({ tasks, onConfirm }: OfferChooserProps): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['today', 'common']);
  const categories = useCategories();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleSelection = useCallback(
    (task: Task) => setSelectedIds((ids) => xor(ids, [task.id])),
    [],
  );
  const count = selectedIds.length;

  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={tasks}
          keyExtractor={(task) => task.id}
          contentContainerStyle={screenStyles.listContent}
          renderItem={({ item: task, index }) => (
            <GroupedRow position={getRowPosition(index, tasks.length)}>
              <SelectableTaskRow
                task={task}
                category={findCategoryById(categories, task.categoryId)}
                isSelected={selectedIds.includes(task.id)}
                onPress={toggleSelection}
              />
            </GroupedRow>
          )}
        />
      </View>
      <SheetFooter>
        <Button
          label={count === 0 ? t('common:add') : t('offer.confirm', { count })}
          isDisabled={count === 0}
          onPress={() => onConfirm(selectedIds)}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
