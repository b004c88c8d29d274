import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /**
   * `checkbox` and `radio` report `isSelected` as their checked state. `dropdown` adds a chevron.
   * `removable` adds a cross, and a press anywhere on the chip removes it.
   */
  kind?: 'button' | 'checkbox' | 'radio' | 'dropdown' | 'removable';
  size?: 'regular' | 'small';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  /** Shows only `icon`. `label` is still read by screen readers. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
}

export function Chip({
  label,
  kind = 'button',
  size = 'regular',
  isSelected = false,
  isDisabled,
  icon,
  isLabelHidden = false,
  leading,
  accessibilityLabel,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = isSelected ? 'primary' : 'default';
  const isCheckable = kind === 'checkbox' || kind === 'radio';

  const pill = (
    <View
      style={[
        styles.pill,
        styles[size],
        Boolean(leading) && styles.withLeading,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      {!isLabelHidden && (
        <Text variant="secondaryMedium" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
      {kind === 'dropdown' && <Icon icon={ChevronDown} size={14} tone={tone} />}
      {kind === 'removable' && <Icon icon={X} size={14} tone={tone} />}
    </View>
  );

  if (onPress === undefined) {
    return pill;
  }
  return (
    <Pressable
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      aria-label={
        accessibilityLabel ?? (kind === 'removable' ? t('removeItem', { name: label }) : label)
      }
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {pill}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  regular: { minHeight: 34, paddingHorizontal: 13 },
  small: { minHeight: 28, paddingHorizontal: 11 },
  withLeading: { paddingLeft: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
