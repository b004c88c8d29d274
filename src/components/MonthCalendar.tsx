import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../hooks/useClock';
import { useFormatter } from '../hooks/useFormatter';
import { addMonths, type CalendarDate } from '../models/time';
import { createStyles } from '../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { clampMonth } from './calendar/dateRange';
import { DayGrid, type DayGridProps } from './calendar/DayGrid';
import { MonthGrid } from './calendar/MonthGrid';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface MonthCalendarProps extends Omit<DayGridProps, 'month'> {
  /** Receives the first day of the month that the user navigates to. */
  onMonthChange?: (month: CalendarDate) => void;
}

export function MonthCalendar({ onMonthChange, ...gridProps }: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { selectedDate, minDate, maxDate } = gridProps;
  const range = { minDate, maxDate };
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  // Navigation is tied to the selection that it started from, so a new selection shows its own month.
  const [navigation, setNavigation] = useState<{
    month: CalendarDate;
    selectedDate: CalendarDate | null;
  }>();
  if (navigation !== undefined && navigation.selectedDate !== selectedDate) {
    setNavigation(undefined);
  }

  const month = clampMonth(navigation?.month ?? selectedDate ?? today, range);
  const monthStep = isChoosingMonth ? 12 : 1;
  const previousMonth = clampMonth(addMonths(month, -monthStep), range);
  const nextMonth = clampMonth(addMonths(month, monthStep), range);
  const title = isChoosingMonth ? month.slice(0, 4) : formatter.formatMonthAndYear(month);

  function showMonth(shownMonth: CalendarDate): void {
    setNavigation({ month: shownMonth, selectedDate });
    onMonthChange?.(shownMonth);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Pressable
          aria-label={t('calendar.chooseMonth', { month: title })}
          aria-expanded={isChoosingMonth}
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={styles.title}
        >
          <Text
            variant="headline"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.titleText}
          >
            {title}
          </Text>
          <Icon icon={isChoosingMonth ? ChevronUp : ChevronDown} size={16} tone="primary" />
        </Pressable>
        <IconButton
          icon={ChevronLeft}
          variant="plain"
          tone="default"
          accessibilityLabel={t(
            isChoosingMonth ? 'calendar.previousYear' : 'calendar.previousMonth',
          )}
          isDisabled={previousMonth === month}
          onPress={() => showMonth(previousMonth)}
        />
        <IconButton
          icon={ChevronRight}
          variant="plain"
          tone="default"
          accessibilityLabel={t(isChoosingMonth ? 'calendar.nextYear' : 'calendar.nextMonth')}
          isDisabled={nextMonth === month}
          onPress={() => showMonth(nextMonth)}
        />
      </View>
      <View style={styles.grid}>
        {isChoosingMonth ? (
          <MonthGrid
            {...range}
            month={month}
            onSelectMonth={(chosenMonth) => {
              showMonth(chosenMonth);
              setIsChoosingMonth(false);
            }}
          />
        ) : (
          <DayGrid {...gridProps} month={month} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // Extends into the gutters, so that seven columns reach the touch target size on narrow phones.
  calendar: { marginHorizontal: -10 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
  },
  titleText: { flexShrink: 1 },
  grid: { minHeight: 286 },
}));
