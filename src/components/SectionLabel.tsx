import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/tones';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { Action } from './Action';

interface SectionLabelProps {
  label: string;
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A heading in capitals. It includes the spacing above and below itself. */
export function SectionLabel({
  label,
  tone = 'muted',
  action,
  style,
}: SectionLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text variant="label" tone={tone} role="heading" style={styles.label}>
        {label}
      </Text>
      {action && (
        <Pressable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryStrong" tone="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
}));
