import { chunk, times } from 'lodash-es';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { addMonths, type CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { clampMonth, type DateRange } from './dateRange';

interface MonthGridProps extends DateRange {
  month: CalendarDate;
  onSelectMonth: (month: CalendarDate) => void;
}

/** The twelve months of the year that contains `month`. */
export function MonthGrid({ month, onSelectMonth, ...range }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const months = times(12, (index) => addMonths(`${month.slice(0, 4)}-01-01`, index));

  return chunk(months, 3).map((row) => (
    <View key={row[0]} style={styles.row}>
      {row.map((option) => (
        <Pressable
          key={option}
          aria-label={formatter.formatMonthAndYear(option)}
          disabled={clampMonth(option, range) !== option}
          onPress={() => onSelectMonth(option)}
          style={[styles.month, option === month && styles.current]}
        >
          <Text
            variant="bodyMedium"
            tone={option === month ? 'primary' : 'default'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatter.formatMonth(option, 'short')}
          </Text>
        </Pressable>
      ))}
    </View>
  ));
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  current: { backgroundColor: colors.primaryTint },
}));
