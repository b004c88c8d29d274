import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { SheetFooter } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_TAG_LENGTH, tagSchema } from '../../models/checkIn';
import { toSearchText } from '../../models/searchText';
import { getTagKey, type TagKind } from '../../models/tags';
import { createStyles } from '../../theme/createStyles';
import { TagChips, type TagChipsProps } from './TagChips';

interface TagPickerProps extends TagChipsProps {
  kind: TagKind;
  autoFocus: boolean;
  message: ReactNode;
  /** Selects a typed tag. Returns false when it is refused. */
  onAdd: (tag: string) => boolean;
  onDone: () => void;
}

/** Lists every suggestion. Typing filters them, and offers the text as the user's own tag. */
export function TagPicker({
  kind,
  tags,
  selectedTags,
  autoFocus,
  message,
  onToggle,
  onAdd,
  onDone,
}: TagPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['checkIns', 'common']);
  const [text, setText] = useState('');
  const typedTag = text.trim();
  const isValid = tagSchema.safeParse(typedTag).success;
  const knownTag = tags.find((tag) => getTagKey(tag) === getTagKey(typedTag));

  function addTypedTag(): boolean {
    const isAdded = isValid && onAdd(knownTag ?? typedTag);
    if (isAdded) {
      setText('');
    }
    return isAdded;
  }

  return (
    <>
      <View style={styles.header}>
        <TextField
          label={t(`${kind}.search`)}
          isLabelHidden
          placeholder={t(`${kind}.search`)}
          value={text}
          onChangeText={setText}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={addTypedTag}
          error={typedTag && !isValid ? t('common:tooLong', { limit: MAX_TAG_LENGTH }) : undefined}
        />
        {message}
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.tags}>
        <ChipGroup>
          {isValid && knownTag === undefined && (
            <Chip icon={Plus} label={t('tags.add', { tag: typedTag })} onPress={addTypedTag} />
          )}
          <TagChips
            tags={tags.filter((tag) => toSearchText(tag).includes(toSearchText(typedTag)))}
            selectedTags={selectedTags}
            onToggle={(tag) => {
              onToggle(tag);
              setText('');
            }}
          />
        </ChipGroup>
      </ScrollView>
      <SheetFooter>
        <Button
          label={t('common:done')}
          onPress={() => {
            if (typedTag === '' || addTypedTag()) {
              onDone();
            }
          }}
        />
      </SheetFooter>
    </>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: gutter, paddingBottom: spacing.sm },
  tags: { paddingHorizontal: gutter, paddingBottom: spacing.md },
}));
