import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme/tokens';

const COLLAPSED_ITEM_COUNT = 5;

interface CollapsedList<Item> {
  visibleItems: Item[];
  /** Shows and hides the remaining items. Null when there are none. */
  toggleButton: ReactNode;
}

export function useCollapsedList<Item>(items: Item[]): CollapsedList<Item> {
  const { t } = useTranslation('insights');
  const [isExpanded, setIsExpanded] = useState(false);
  return {
    visibleItems: isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT),
    toggleButton:
      items.length > COLLAPSED_ITEM_COUNT ? (
        <Button
          label={isExpanded ? t('showFewer') : t('showAll', { count: items.length })}
          variant="ghost"
          style={styles.button}
          size="compact"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null,
  };
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
