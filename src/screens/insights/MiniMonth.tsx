import { countBy, times } from 'lodash-es';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoodNames } from '../../hooks/useMoodNames';
import type { MoodByDate } from '../../models/insights/dailyMood';
import { MOODS } from '../../models/mood';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getStartOfWeek,
  type CalendarDate,
} from '../../models/time';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const CELL_PITCH = 12;
const CELL_SIZE = 10;
const GRID_WIDTH = 6 * CELL_PITCH + CELL_SIZE;
const GRID_HEIGHT = 5 * CELL_PITCH + CELL_SIZE;

interface MiniMonthProps {
  /** The first day of the month. */
  month: CalendarDate;
  today: CalendarDate;
  moodByDate: MoodByDate;
  onPress: (month: CalendarDate) => void;
}

export const MiniMonth = memo(function MiniMonth({
  month,
  today,
  moodByDate,
  onPress,
}: MiniMonthProps): ReactNode {
  const { t } = useTranslation('insights');
  const { colors, moodColors } = useTheme();
  const formatter = useFormatter();
  const moodNames = useMoodNames();
  const firstCellIndex = countDaysBetween(
    getStartOfWeek(month, useDevice().locale.firstWeekday),
    month,
  );
  const dates = times(countDaysBetween(month, addMonths(month, 1)), (index) =>
    addDays(month, index),
  );
  const dayCountByMood = countBy(dates, (date) => moodByDate[date]);
  const summary = MOODS.flatMap((mood) => {
    const count = dayCountByMood[mood];
    return count
      ? t('calendar.moodDays', { days: t('dayCount', { count }), mood: moodNames[mood] })
      : [];
  }).join(', ');

  function renderCell(date: CalendarDate, dayIndex: number): ReactNode {
    const mood = moodByDate[date];
    const cellIndex = firstCellIndex + dayIndex;
    return (
      <Rect
        key={date}
        x={(cellIndex % 7) * CELL_PITCH}
        y={Math.floor(cellIndex / 7) * CELL_PITCH}
        width={CELL_SIZE}
        height={CELL_SIZE}
        // As on the faces, the corners round as the mood rises, so colour is not the only cue.
        rx={mood ?? 3}
        fill={mood ? moodColors[mood] : colors.surfaceMuted}
        opacity={date > today ? 0.4 : 1}
      />
    );
  }

  return (
    <Pressable
      aria-label={t('calendar.month', {
        month: formatter.formatMonthAndYear(month),
        summary: summary || t('calendar.emptyMonth'),
      })}
      onPress={() => onPress(month)}
      style={styles.month}
    >
      <Text variant="caption" tone="muted">
        {formatter.formatMonth(month, 'short')}
      </Text>
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          {dates.map(renderCell)}
        </Svg>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  month: { width: '30%', gap: spacing.xs },
  grid: { width: '100%', aspectRatio: GRID_WIDTH / GRID_HEIGHT },
});
