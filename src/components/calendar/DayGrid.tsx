import { chunk, times } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import type { Mood } from '../../models/mood';
import {
  addDays,
  getStartOfMonth,
  getStartOfWeek,
  getWeekday,
  type CalendarDate,
} from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { MoodFace } from '../artwork/MoodFace';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { isDateInRange, type DateRange } from './dateRange';

export interface DayGridProps extends DateRange {
  month: CalendarDate;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
  /** Adds a mood face to a day. Screen readers read `label` after the date. */
  getMarker?: (date: CalendarDate) => { mood: Mood; label: string } | undefined;
}

// Six rows fit every month, and a constant height keeps the month buttons under the finger.
const WEEK_COUNT = 6;
const MARKER_SIZE = 20;

export function DayGrid({
  month,
  selectedDate,
  onSelectDate,
  getMarker,
  ...range
}: DayGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const firstDate = getStartOfWeek(month, useDevice().locale.firstWeekday);
  const dates = times(WEEK_COUNT * 7, (index) => addDays(firstDate, index));

  const cellStyle = [styles.cell, getMarker && styles.markedCell];

  function renderDay(date: CalendarDate): ReactNode {
    if (getStartOfMonth(date) !== month) {
      return <View key={date} style={cellStyle} />;
    }
    const isSelected = date === selectedDate;
    const isToday = date === today;
    const marker = getMarker?.(date);
    const longDate = formatter.formatLongDate(date);
    const label = isToday ? t('calendar.todayLabel', { date: longDate }) : longDate;
    const unselectedTone = isToday ? 'primary' : 'default';

    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={marker ? `${label}, ${marker.label}` : label}
        disabled={!isDateInRange(date, range)}
        onPress={() => onSelectDate(date)}
        style={cellStyle}
      >
        <View
          style={[
            styles.day,
            getMarker && styles.markedDay,
            isToday && styles.today,
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant={isSelected || isToday ? 'bodyStrong' : 'body'}
            tone={isSelected ? 'onPrimary' : unselectedTone}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatter.formatNumber(Number(date.slice(8)))}
          </Text>
        </View>
        {getMarker && (
          <View style={styles.marker}>
            {marker && <MoodFace mood={marker.mood} size={MARKER_SIZE} />}
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={date}
            variant="label"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {formatter.formatWeekday(getWeekday(date), 'narrow')}
          </Text>
        ))}
      </View>
      {chunk(dates, 7).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  markedCell: { height: sizes.touchTarget + MARKER_SIZE - spacing.xs },
  markedDay: { width: 34, height: 34 },
  marker: { height: MARKER_SIZE, marginTop: 2 },
}));
