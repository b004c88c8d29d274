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
}

interface BodyInputProps {
  /** Read once: the input owns its text from then on. */
  initialBody: string;
  hasInitialFocus: boolean;
  onChange: (html: string) => void;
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

  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function toggleFormat({ command }: Format): void {
    hasBeenFocusedRef.current = true;
    inputRef.current?.focus();
    inputRef.current?.[command]();
  }

  return (
    <>
      <EnrichedTextInput
        ref={inputRef}
        aria-label={t('editor.body')}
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
        onChangeHtml={({ nativeEvent }) => {
          if (hasBeenFocusedRef.current) {
            onChange(nativeEvent.value);
          }
        }}
        onChangeState={({ nativeEvent }) => {
          const formats = listActiveFormats(nativeEvent);
          setActiveFormats((previous) => (isEqual(previous, formats) ? previous : formats));
        }}
      />
      <FormatToolbar activeFormats={isEditing ? activeFormats : []} onToggle={toggleFormat} />
    </>
  );
});
