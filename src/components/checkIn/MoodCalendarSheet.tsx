import { useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/useClock';
import { useMoodByDate } from '../../hooks/useMoodByDate';
import { useMoodNames } from '../../hooks/useMoodNames';
import { addDays, addMonths, getStartOfMonth, type CalendarDate } from '../../models/time';
import { MonthCalendar } from '../MonthCalendar';
import { Sheet } from '../Sheet';

interface MoodCalendarSheetProps {
  title: string;
  initialDate: CalendarDate;
  /** Called after `onClose`. */
  onSelectDate: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Picks a day up to today from a calendar that marks each day's mood. It is open while mounted. */
export function MoodCalendarSheet({
  title,
  initialDate,
  onSelectDate,
  onClose,
}: MoodCalendarSheetProps): ReactNode {
  const moodNames = useMoodNames();
  const today = useToday();
  const [month, setMonth] = useState(getStartOfMonth(initialDate));
  const moodByDate = useMoodByDate({ startDate: month, endDate: addDays(addMonths(month, 1), -1) });

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <MonthCalendar
        selectedDate={initialDate}
        maxDate={today}
        onMonthChange={setMonth}
        getMarker={(date) => {
          const mood = moodByDate[date];
          return mood && { mood, label: moodNames[mood] };
        }}
        onSelectDate={(date) => {
          onClose();
          onSelectDate(date);
        }}
      />
    </Sheet>
  );
}
