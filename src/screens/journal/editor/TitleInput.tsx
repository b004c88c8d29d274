import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { InlineMessage } from '../../../components/InlineMessage';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { MAX_ENTRY_TITLE_LENGTH } from '../../../models/journalEntry';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { sizes, spacing } from '../../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

const MAX_VISIBLE_LINE_COUNT = 3;

interface TitleInputProps {
  editor: EntryEditor;
  onSubmit: () => void;
}

export function TitleInput({ editor, onSubmit }: TitleInputProps): ReactNode {
  const { t } = useTranslation('journal');
  const title = useStore(editor.store, (state) => state.fields.title);

  function changeTitle(text: string): void {
    editor.changeFields({ title: text.replace(/\n+$/, '').replaceAll('\n', ' ') });
    if (text.endsWith('\n')) {
      onSubmit();
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        {/* Sizes the input to its text, and caps it so that the body stays visible above the keyboard. */}
        <Text
          variant="numeral"
          numberOfLines={MAX_VISIBLE_LINE_COUNT}
          aria-hidden
          style={styles.sizer}
        >
          {title}
        </Text>
        <Input
          variant="numeral"
          accessibilityLabel={t('editor.title')}
          placeholder={t('editor.title')}
          value={title}
          onChangeText={changeTitle}
          multiline
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          hitSlop={spacing.sm}
          style={styles.input}
        />
      </View>
      {title.trim().length > MAX_ENTRY_TITLE_LENGTH && (
        <InlineMessage
          tone="danger"
          message={t('editor.titleTooLong', { limit: MAX_ENTRY_TITLE_LENGTH })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  field: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  sizer: { opacity: 0, letterSpacing: 0 },
  input: { position: 'absolute', top: spacing.sm, bottom: spacing.sm, left: 0, right: 0 },
});
