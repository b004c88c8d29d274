import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { createStyles } from '../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      haptics.playEffect('selection');
      onChange(nextValue);
    }
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.label}
          onPress={() => selectValue(option.value)}
          style={styles.target}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            {option.leading}
            <Text
              variant="secondaryStrong"
              tone={option.value === value ? 'default' : 'muted'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_INSET,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.field - TRACK_INSET,
  },
  selected: { backgroundColor: colors.card, boxShadow: '0 1px 2px #00000014' },
  label: { flexShrink: 1 },
}));
