import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input without a border, for titles and for building fields. */
export function Input({
  accessibilityLabel,
  variant = 'body',
  style,
  ...inputProps
}: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];

  return (
    <TextInput
      aria-label={accessibilityLabel}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      cursorColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // On iOS, a line height misaligns the text of a single-line input.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ input: { padding: 0, outlineWidth: 0, outlineStyle: 'solid' } });
