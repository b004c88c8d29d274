import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { InlineMessage } from './InlineMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'accessibilityLabel'> {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter. Longer input is kept, so that validation can explain the limit. */
  characterLimit?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const length = inputProps.value?.length ?? 0;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <Text variant="label" tone="muted" aria-hidden style={styles.label}>
          {label}
        </Text>
      )}
      <Input
        {...inputProps}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {(Boolean(error) || Boolean(hint) || characterLimit !== undefined) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? <InlineMessage tone="danger" message={error} /> : null}
            {hint && !error ? (
              <Text variant="secondary" tone="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {characterLimit !== undefined && (
            <Text variant="secondary" tone={length > characterLimit ? 'danger' : 'muted'}>
              {t('characterCount', { length, limit: characterLimit })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 92 },
  focused: { borderColor: colors.textMuted },
  invalid: { borderColor: colors.danger },
  footer: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
}));
