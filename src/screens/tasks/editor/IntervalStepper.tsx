import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { MAX_RECURRENCE_INTERVAL } from '../../../models/recurrence';
import { createStyles } from '../../../theme/createStyles';

interface IntervalStepperProps {
  label: string;
  text: string;
  /** Undefined while `text` is not a valid interval. */
  interval: number | undefined;
  onChangeText: (text: string) => void;
}

export function IntervalStepper({
  label,
  text,
  interval = 0,
  onChangeText,
}: IntervalStepperProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  return (
    <View style={styles.row}>
      <Text variant="bodyMedium" aria-hidden style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        variant="tint"
        accessibilityLabel={t('repeat.decrease')}
        isDisabled={interval <= 1}
        onPress={() => onChangeText(String(interval - 1))}
      />
      <Input
        variant="headline"
        inputMode="numeric"
        selectTextOnFocus
        accessibilityLabel={label}
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        variant="tint"
        accessibilityLabel={t('repeat.increase')}
        isDisabled={interval >= MAX_RECURRENCE_INTERVAL}
        onPress={() => onChangeText(String(interval + 1))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
  input: { width: 60, minHeight: sizes.touchTarget, textAlign: 'center' },
}));
