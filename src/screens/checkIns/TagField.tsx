import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { InlineMessage } from '../../components/InlineMessage';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { useDevice } from '../../hooks/useDevice';
import { MAX_TAG_COUNT } from '../../models/checkIn';
import { hasTag, removeDuplicateTags, toggleTag, type TagKind } from '../../models/tags';
import { spacing } from '../../theme/tokens';
import { TagChips } from './TagChips';
import { TagPicker } from './TagPicker';
import type { CheckInFieldProps } from './useCheckInForm';

interface TagFieldProps extends CheckInFieldProps {
  kind: TagKind;
  suggestions: string[];
  /** How many of `suggestions` the form shows. The sheet shows all of them. */
  inlineCount: number;
}

export function TagField({ control, kind, suggestions, inlineCount }: TagFieldProps): ReactNode {
  const { t } = useTranslation('checkIns');
  const { haptics } = useDevice();
  const { field } = useController({ control, name: kind });
  const [sheetMode, setSheetMode] = useState<'browse' | 'add' | null>(null);
  const [isOverLimit, setIsOverLimit] = useState(false);
  // A tag that was selected once stays visible, so that it can be selected again.
  const [pinnedTags, setPinnedTags] = useState(field.value);
  const limitMessage = isOverLimit && (
    <InlineMessage tone="danger" message={t('tags.tooMany', { limit: MAX_TAG_COUNT })} />
  );

  /** Returns false when the limit refuses the tag. */
  function toggleSelection(tag: string): boolean {
    const tags = toggleTag(field.value, tag);
    const isAccepted = tags.length <= MAX_TAG_COUNT;
    setIsOverLimit(!isAccepted);
    if (isAccepted) {
      haptics.playEffect('selection');
      setPinnedTags(removeDuplicateTags([...pinnedTags, tag]));
      field.onChange(tags);
    }
    return isAccepted;
  }

  return (
    <View role="group" aria-label={t(`${kind}.label`)}>
      <SectionLabel label={t(`${kind}.label`)} style={styles.label} />
      <ChipGroup>
        <TagChips
          tags={removeDuplicateTags([...suggestions.slice(0, inlineCount), ...pinnedTags])}
          selectedTags={field.value}
          onToggle={toggleSelection}
        />
        {kind === 'feelings' && (
          <Chip
            label={t('tags.more')}
            accessibilityLabel={t('feelings.more')}
            onPress={() => setSheetMode('browse')}
          />
        )}
        <Chip
          icon={Plus}
          isLabelHidden
          label={t(`${kind}.add`)}
          onPress={() => setSheetMode('add')}
        />
      </ChipGroup>
      {sheetMode === null && limitMessage}
      <Sheet
        isOpen={sheetMode !== null}
        title={t(`${kind}.title`)}
        layout="list"
        onClose={() => setSheetMode(null)}
      >
        <TagPicker
          kind={kind}
          tags={removeDuplicateTags([...suggestions, ...pinnedTags])}
          selectedTags={field.value}
          autoFocus={sheetMode === 'add'}
          message={limitMessage}
          onToggle={toggleSelection}
          onAdd={(tag) => hasTag(field.value, tag) || toggleSelection(tag)}
          onDone={() => setSheetMode(null)}
        />
      </Sheet>
    </View>
  );
}

// The chips' touch targets add their own space above and below.
const styles = StyleSheet.create({ label: { marginVertical: -spacing.xs } });
