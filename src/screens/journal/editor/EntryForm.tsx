import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { IconButton } from '../../../components/IconButton';
import { StackScreen } from '../../../components/StackScreen';
import { Text } from '../../../components/Text';
import { useScreenStyles } from '../../../components/useScreenStyles';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import type { JournalEntry } from '../../../models/journalEntry';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { radii, spacing } from '../../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { BodyInput, type BodyInputHandle } from './BodyInput';
import { EntryActionsSheet } from './EntryActionsSheet';
import { EntryBanner } from './EntryBanner';
import { EntryDateChip } from './EntryDateChip';
import { EntryLinks } from './EntryLinks';
import { SaveGuard } from './SaveGuard';
import { TitleInput } from './TitleInput';
import { VersionsSheet } from './VersionsSheet';

function SavedLabel({ editor }: { editor: EntryEditor }): ReactNode {
  const { t } = useTranslation('journal');
  const isSaved = useStore(
    editor.store,
    (state) => state.isStored && !state.hasUnsavedChanges && state.externalChange !== 'deleted',
  );
  return (
    isSaved && (
      <Text
        variant="secondary"
        tone="muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.savedLabel}
      >
        {t('editor.saved')}
      </Text>
    )
  );
}

/** Each part subscribes to its own fields, so typing does not re-render the form. */
export function EntryForm({ entry }: { entry: JournalEntry | null }): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation(['journal', 'common']);
  const navigation = useAppNavigation();
  const { journal } = useServices();
  const [editor] = useState(() => journal.createEditor(entry));
  const [openSheet, setOpenSheet] = useState<'actions' | 'versions' | null>(null);
  const bodyRef = useRef<BodyInputHandle>(null);
  const loadedBody = useStore(editor.store, (state) => state.loadedBody);
  const loadCount = useStore(editor.store, (state) => state.loadCount);
  const isStored = useStore(editor.store, (state) => state.isStored);
  const runAction = useAction();

  useEffect(() => editor.start(), [editor]);

  // A linked task or check-in lists this entry, and opens it in a second editor above this one.
  useEffect(
    () => navigation.addListener('focus', () => runAction(() => editor.reloadLocalChanges())),
    [editor, navigation, runAction],
  );

  function goBack(): void {
    // A second tap during the transition would otherwise close the screen below too.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function closeScreen(): void {
    bodyRef.current?.commitText();
    void editor.save().then(goBack);
  }

  return (
    <StackScreen
      onClose={closeScreen}
      trailing={
        <>
          <SavedLabel editor={editor} />
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('editor.moreActions')}
            isDisabled={!isStored}
            onPress={() => setOpenSheet('actions')}
          />
          <Button
            size="compact"
            label={t('common:done')}
            onPress={closeScreen}
            style={styles.doneButton}
          />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={screenStyles.gutter}
      >
        <EntryBanner editor={editor} onShowVersions={() => setOpenSheet('versions')} />
        <ChipGroup layout="scroll">
          <EntryDateChip editor={editor} />
          <EntryLinks editor={editor} />
        </ChipGroup>
        <TitleInput editor={editor} onSubmit={() => bodyRef.current?.focus()} />
      </ScrollView>
      <BodyInput
        key={loadCount}
        ref={bodyRef}
        initialBody={loadedBody}
        hasInitialFocus={entry === null && loadCount === 0}
        onChange={editor.changeBody}
      />
      <EntryActionsSheet
        editor={editor}
        isOpen={openSheet === 'actions'}
        onShowVersions={() => setOpenSheet('versions')}
        onDeleted={goBack}
        onClose={() => setOpenSheet(null)}
      />
      <VersionsSheet
        editor={editor}
        isOpen={openSheet === 'versions'}
        onClose={() => setOpenSheet(null)}
      />
      <SaveGuard editor={editor} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // With large text or an open keyboard, the body would otherwise have no height left.
  details: { flexGrow: 0, maxHeight: '50%' },
  savedLabel: { paddingRight: spacing.xs },
  doneButton: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
