import { range, xor } from 'lodash-es';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../hooks/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Weekday } from '../../../models/time';
import { createStyles } from '../../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

interface WeekdayPickerProps {
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { firstWeekday } = useDevice().locale;
  const formatter = useFormatter();
  const weekdays = range(7).map((offset) => ((firstWeekday + offset) % 7) as Weekday);

  return (
    <View style={styles.row}>
      {weekdays.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatter.formatWeekday(weekday, 'long')}
            onPress={() => onChange(xor(value, [weekday]))}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="secondaryStrong"
                tone={isSelected ? 'onPrimary' : 'default'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatter.formatWeekday(weekday, 'narrow')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // The margin gives seven targets their full width on a 320-point screen.
  row: { flexDirection: 'row', marginHorizontal: -10 },
  target: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: spacing.huge,
    height: spacing.huge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
