import { times } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoodByDate } from '../../hooks/useMoodByDate';
import { useMoodNames } from '../../hooks/useMoodNames';
import { addDays, countDaysBetween, getWeekday, type CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

interface WeekStripProps {
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** Shows the seven days around `selectedDate`. Weeks are counted back from today, so all are full. */
export function WeekStrip({ selectedDate, today, onSelectDate }: WeekStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('timeline');
  const formatter = useFormatter();
  const moodNames = useMoodNames();
  const endDate = addDays(selectedDate, countDaysBetween(selectedDate, today) % 7);
  const startDate = addDays(endDate, -6);
  const moodByDate = useMoodByDate({ startDate, endDate });
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSelectDate(addDays(selectedDate, translationX > 0 ? -7 : 7));
      }
    },
  });
  const weekActions = [
    { name: 'previousWeek', label: t('previousWeek') },
    ...(endDate < today ? [{ name: 'nextWeek', label: t('nextWeek') }] : []),
  ];

  function renderDay(date: CalendarDate): ReactNode {
    const mood = moodByDate[date] ?? null;
    const isSelected = date === selectedDate;
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('dayLabel', {
          date: formatter.formatLongDate(date, today),
          mood: mood === null ? t('noCheckIn') : moodNames[mood],
        })}
        accessibilityActions={weekActions}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSelectDate(addDays(selectedDate, actionName === 'previousWeek' ? -7 : 7))
        }
        onPress={() => onSelectDate(date)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Text
          variant={isSelected ? 'secondaryStrong' : 'secondary'}
          tone={isSelected ? 'primary' : 'muted'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {`${formatter.formatWeekday(getWeekday(date), 'narrow')} ${Number(date.slice(8))}`}
        </Text>
        <MoodFace mood={mood} size={28} />
      </Pressable>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label={t('goToDay')} style={styles.strip}>
        {times(7, (index) => renderDay(addDays(startDate, index)))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, gutter, radii, spacing }) => ({
  // Seven touch targets of 44 need most of the gutter on the narrowest phones.
  strip: {
    flexDirection: 'row',
    paddingHorizontal: gutter < spacing.xl ? 6 : spacing.lg,
    paddingBottom: spacing.sm,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
