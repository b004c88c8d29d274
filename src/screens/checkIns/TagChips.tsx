import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { getTagKey, hasTag } from '../../models/tags';

export interface TagChipsProps {
  tags: readonly string[];
  selectedTags: readonly string[];
  onToggle: (tag: string) => void;
}

export function TagChips({ tags, selectedTags, onToggle }: TagChipsProps): ReactNode {
  return tags.map((tag) => (
    <Chip
      key={getTagKey(tag)}
      kind="checkbox"
      label={tag}
      isSelected={hasTag(selectedTags, tag)}
      onPress={() => onToggle(tag)}
    />
  ));
}
