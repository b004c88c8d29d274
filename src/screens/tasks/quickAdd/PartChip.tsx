import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type ChipProps } from '../../../components/Chip';
import { useCategories } from '../../../hooks/useCategories';
import { findCategoryByName } from '../../../models/category';
import type { QuickAddPartKind, QuickAddResult } from '../../../models/quickAdd/parseQuickAdd';
import { CategoryChipDot } from '../CategoryChipDot';
import { useDueFormatter } from '../useDueFormatter';
import { useRepeatFormatter } from '../../../hooks/useRepeatFormatter';

interface PartChipProps {
  kind: QuickAddPartKind;
  parsed: QuickAddResult;
  onPress: () => void;
}

/** Shows how a part of the text was understood. */
export function PartChip({
  kind,
  parsed: { schedule, priority, categoryName },
  onPress,
}: PartChipProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const categories = useCategories();
  const formatDue = useDueFormatter();
  const formatRepeat = useRepeatFormatter();

  function getAppearance(): Pick<ChipProps, 'label' | 'icon' | 'leading' | 'accessibilityLabel'> {
    switch (kind) {
      case 'date': {
        const label = formatDue(schedule) ?? '';
        return schedule.remindAt === null
          ? { label, icon: CalendarDays }
          : { label, icon: Bell, accessibilityLabel: t('quickAdd.withReminder', { label }) };
      }
      case 'repeat':
        return {
          label: schedule.recurrence === null ? '' : formatRepeat(schedule.recurrence),
          icon: Repeat,
        };
      case 'priority':
        return {
          label: t(`common:priorities.${priority}`),
          icon: Flag,
          accessibilityLabel: t(`priorityLabels.${priority}`),
        };
      case 'category': {
        const category = findCategoryByName(categories, categoryName ?? '');
        return category
          ? { label: category.name, leading: <CategoryChipDot color={category.color} /> }
          : { label: t('quickAdd.newCategory', { name: categoryName ?? '' }), icon: Hash };
      }
    }
  }

  const appearance = getAppearance();
  return (
    <Chip
      {...appearance}
      kind="removable"
      isSelected
      accessibilityLabel={t('quickAdd.keepAsText', {
        label: appearance.accessibilityLabel ?? appearance.label,
      })}
      onPress={onPress}
    />
  );
}
