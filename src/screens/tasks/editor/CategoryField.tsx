import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { useCategories } from '../../../hooks/useCategories';
import { findCategoryById } from '../../../models/category';
import { CategoryChipDot } from '../CategoryChipDot';
import { CategorySheet } from '../categories/CategorySheet';

interface CategoryFieldProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const categories = useCategories();
  const [isCreating, setIsCreating] = useState(false);
  const selectedCategory = findCategoryById(categories, value);

  return (
    <ChipGroup>
      <Chip
        kind="radio"
        label={t('common:uncategorised')}
        isSelected={selectedCategory === undefined}
        onPress={() => onChange(null)}
      />
      {categories.map((category) => (
        <Chip
          key={category.id}
          kind="radio"
          label={category.name}
          leading={<CategoryChipDot color={category.color} />}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category.id)}
        />
      ))}
      <Chip
        icon={Plus}
        label={t('categories.new')}
        isLabelHidden={categories.length > 0}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && <CategorySheet onSaved={onChange} onClose={() => setIsCreating(false)} />}
    </ChipGroup>
  );
}
