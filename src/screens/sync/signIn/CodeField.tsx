import { range } from 'lodash-es';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { CODE_LENGTH, extractCode } from '../../../models/signIn';
import { createStyles } from '../../../theme/createStyles';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One transparent input over the digit boxes, so that paste, autofill and deletion are native. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1;

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === activeIndex && styles.active,
            ]}
          >
            <Text variant="numeral">{code[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        accessibilityLabel={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
}));
