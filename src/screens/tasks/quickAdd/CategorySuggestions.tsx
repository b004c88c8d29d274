import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useCategories } from '../../../hooks/useCategories';
import { getCategoryKey } from '../../../models/category';
import { CategoryChipDot } from '../CategoryChipDot';

interface CategorySuggestionsProps {
  text: string;
  onChangeText: (text: string) => void;
}

const UNFINISHED_TAG_PATTERN = /(?:^|\s)#(\S*)$/;
const MAX_SUGGESTION_COUNT = 6;

/** Offers to complete the tag that is being typed. */
export function CategorySuggestions({ text, onChangeText }: CategorySuggestionsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const categories = useCategories();
  const typedName = UNFINISHED_TAG_PATTERN.exec(text)?.[1];
  if (typedName === undefined) {
    return null;
  }
  const typedKey = getCategoryKey(typedName);
  return categories
    .filter(
      ({ name }) => getCategoryKey(name).startsWith(typedKey) && getCategoryKey(name) !== typedKey,
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, name, color }) => (
      <Chip
        key={id}
        label={name}
        accessibilityLabel={t('quickAdd.useCategory', { name })}
        leading={<CategoryChipDot color={color} />}
        onPress={() => onChangeText(`${text.slice(0, text.length - typedName.length)}${name} `)}
      />
    ));
}
