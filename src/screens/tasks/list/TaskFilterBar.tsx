import { debounce } from 'lodash-es';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup';
import { ColorDot } from '../../../components/ColorDot';
import { SearchField } from '../../../components/SearchField';
import { useCategories } from '../../../hooks/useCategories';
import { PRIORITIES } from '../../../models/task';
import { DUE_FILTERS, STATUS_FILTERS, UNCATEGORISED } from '../../../models/taskList';
import { createStyles } from '../../../theme/createStyles';
import { FilterChip } from './FilterChip';
import type { TaskFilterState } from './useTaskFilter';

const SEARCH_DEBOUNCE_MS = 120;

function TaskSearchField({ updateFilter }: Pick<TaskFilterState, 'updateFilter'>): ReactNode {
  const { t } = useTranslation('tasks');
  const [text, setText] = useState('');
  const updateQuery = useMemo(
    () => debounce((query: string) => updateFilter({ query }), SEARCH_DEBOUNCE_MS),
    [updateFilter],
  );
  useEffect(() => () => updateQuery.cancel(), [updateQuery]);

  return (
    <SearchField
      placeholder={t('searchPlaceholder')}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        updateQuery(nextText.trim());
      }}
    />
  );
}

export function TaskFilterBar({ filter, resetCount, updateFilter }: TaskFilterState): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const categories = useCategories();

  return (
    <View style={styles.bar}>
      <TaskSearchField key={resetCount} updateFilter={updateFilter} />
      <ChipGroup layout="scroll">
        <FilterChip
          name={t('filters.status')}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`filters.statuses.${value}`),
          }))}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <FilterChip
          name={t('filters.category')}
          anyLabel={t('filters.anyCategory')}
          options={[
            ...categories.map(({ id, name, color }) => ({
              value: id,
              label: name,
              leading: <ColorDot color={color} size={12} />,
            })),
            { value: UNCATEGORISED, label: t('common:uncategorised') },
          ]}
          value={filter.categoryId}
          onChange={(categoryId) => updateFilter({ categoryId })}
        />
        <FilterChip
          name={t('filters.priority')}
          anyLabel={t('filters.anyPriority')}
          options={[...PRIORITIES]
            .reverse()
            .map((value) => ({ value, label: t(`priorityLabels.${value}`) }))}
          value={filter.priority}
          onChange={(priority) => updateFilter({ priority })}
        />
        <FilterChip
          name={t('filters.due')}
          anyLabel={t('filters.anyDue')}
          options={DUE_FILTERS.map((value) => ({ value, label: t(`filters.dues.${value}`) }))}
          value={filter.due}
          onChange={(due) => updateFilter({ due })}
        />
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: gutter },
}));
