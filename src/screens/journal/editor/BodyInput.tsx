import { isEqual } from 'lodash-es';
import {
  memo,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type TextShortcut,
} from 'react-native-enriched-html';
import { useOverlayState } from '../../../components/overlay/overlayStore';
import { toEditorHtml } from '../../../models/journalHtml';
import type { BodyEdit } from '../../../services/journal/readBodyHtml';
import { useTheme } from '../../../theme/useTheme';
import { FormatToolbar, listActiveFormats, type Format } from './FormatToolbar';
import { useRichTextStyles } from './useRichTextStyles';

const TEXT_SHORTCUTS: TextShortcut[] = [
  { trigger: '- ', style: 'unordered_list' },
  { trigger: '1. ', style: 'ordered_list' },
  { trigger: '# ', style: 'h2' },
  { trigger: '> ', style: 'blockquote' },
];
const NO_MENTION_INDICATORS: string[] = [];

export interface BodyInputHandle {
  focus: () => void;
  /** iOS reports no text that an input method or dictation is still composing, until a blur. */
  commitText: () => void;
}

interface BodyInputProps {
  /** Read once: the input owns its text from then on. */
  initialBody: string;
  hasInitialFocus: boolean;
  onChange: (edit: BodyEdit) => void;
  ref: Ref<BodyInputHandle>;
}

/** The rich-text input, which fills the remaining height, and its toolbar. */
export const BodyInput = memo(function BodyInput({
  initialBody,
  hasInitialFocus,
  onChange,
  ref,
}: BodyInputProps): ReactNode {
  const { t } = useTranslation('journal');
  const { colors, gutter, spacing } = useTheme();
  const { textStyle, htmlStyle } = useRichTextStyles();
  const inputRef = useRef<EnrichedTextInputInstance>(null);
  // The input also reports its own rendering of `initialBody`, which is no edit. Edits follow a focus.
  const hasBeenFocusedRef = useRef(hasInitialFocus);
  const [activeFormats, setActiveFormats] = useState<Format['name'][]>([]);
  const [isEditing, setIsEditing] = useState(hasInitialFocus);
  const isSheetOpen = useOverlayState((state) => state.sheetIds.length > 0);

  // A sheet calls `Keyboard.dismiss`, which blurs only a TextInput.
  useEffect(() => {
    if (isSheetOpen) {
      inputRef.current?.blur();
    }
  }, [isSheetOpen]);

  function readHtml(): Promise<string> {
    return inputRef.current?.getHTML() ?? Promise.reject(new Error('the body input is unmounted'));
  }

  function reportEdit(edit?: Pick<BodyEdit, 'text'>): void {
    if (hasBeenFocusedRef.current) {
      onChange({ ...edit, readHtml });
    }
  }

  function changeActiveFormats(formats: Format['name'][]): void {
    if (!isEqual(formats, activeFormats)) {
      setActiveFormats(formats);
      // Backspace at the start of a list item changes its format without a text event.
      reportEdit();
    }
  }

  function toggleFormat({ command }: Format): void {
    hasBeenFocusedRef.current = true;
    inputRef.current?.focus();
    inputRef.current?.[command]();
    reportEdit();
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    commitText(): void {
      inputRef.current?.blur();
      reportEdit();
    },
  }));

  return (
    <>
      <EnrichedTextInput
        ref={inputRef}
        accessibilityLabel={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder')}
        defaultValue={toEditorHtml(initialBody)}
        autoFocus={hasInitialFocus}
        linkRegex={null}
        mentionIndicators={NO_MENTION_INDICATORS}
        textShortcuts={TEXT_SHORTCUTS}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        selectionColor={colors.accent}
        htmlStyle={htmlStyle}
        style={{ ...textStyle, flex: 1, paddingHorizontal: gutter, paddingBottom: spacing.lg }}
        onFocus={() => {
          hasBeenFocusedRef.current = true;
          setIsEditing(true);
        }}
        onChangeText={({ nativeEvent }) => reportEdit({ text: nativeEvent.value })}
        onChangeState={({ nativeEvent }) => changeActiveFormats(listActiveFormats(nativeEvent))}
      />
      <FormatToolbar activeFormats={isEditing ? activeFormats : []} onToggle={toggleFormat} />
    </>
  );
});
