import { FlashList } from '@shopify/flash-list';
import { xor } from 'lodash-es';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckInRow } from '../../../components/checkIn/CheckInRow';
import { EmptyState } from '../../../components/EmptyState';
import { getRowPosition, GroupedRow } from '../../../components/GroupedRow';
import { QueryState } from '../../../components/QueryState';
import { Sheet, SheetFooter } from '../../../components/Sheet';
import { useScreenStyles } from '../../../components/useScreenStyles';
import { useToday } from '../../../hooks/useClock';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useServices } from '../../../hooks/useServices';
import type { CheckIn } from '../../../models/checkIn';

interface CheckInPickerProps {
  initialSelectedIds: string[];
  /** Called after `onClose`. */
  onConfirm: (ids: string[]) => void;
  onClose: () => void;
}

export function CheckInPickerSheet({
  isOpen,
  ...pickerProps
}: CheckInPickerProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('journal');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('links.linkCheckIns')}
      layout="list"
      onClose={pickerProps.onClose}
    >
      <CheckInPicker {...pickerProps} />
    </Sheet>
  );
}

function CheckInPicker({ initialSelectedIds, onConfirm, onClose }: CheckInPickerProps): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['journal', 'common']);
  const { checkIns } = useServices();
  const today = useToday();
  const [selectedIds, setSelectedIds] = useState(initialSelectedIds);
  const { query, loadNextPage } = usePagedQuery({
    key: ['checkInPicker'],
    tables: ['check_ins'],
    readPage: checkIns.listCheckIns.bind(checkIns),
  });
  const toggleSelection = useCallback(
    (checkIn: CheckIn) => setSelectedIds((ids) => xor(ids, [checkIn.id])),
    [],
  );

  return (
    <>
      <View style={styles.list}>
        <QueryState query={query}>
          {(items) => (
            <FlashList
              data={items}
              keyExtractor={(checkIn) => checkIn.id}
              contentContainerStyle={screenStyles.listContent}
              onEndReached={loadNextPage}
              ListEmptyComponent={
                <EmptyState
                  size="compact"
                  illustration="checkIn"
                  title={t('links.noCheckInsTitle')}
                  message={t('links.noCheckInsMessage')}
                />
              }
              renderItem={({ item, index }) => (
                <GroupedRow position={getRowPosition(index, items.length)}>
                  <CheckInRow
                    checkIn={item}
                    today={today}
                    isSelected={selectedIds.includes(item.id)}
                    onPress={toggleSelection}
                  />
                </GroupedRow>
              )}
            />
          )}
        </QueryState>
      </View>
      <SheetFooter>
        <Button
          label={t('common:done')}
          onPress={() => {
            onClose();
            onConfirm(selectedIds);
          }}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
