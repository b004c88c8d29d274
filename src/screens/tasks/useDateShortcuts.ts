import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { getNextWeekStart } from '../../models/taskSchedule';
import { addDays, type CalendarDate } from '../../models/time';

export interface DateShortcut {
  name: 'today' | 'tomorrow' | 'nextWeek';
  label: string;
  date: CalendarDate;
}

export function useDateShortcuts(): DateShortcut[] {
  const { t } = useTranslation();
  const today = useToday();
  const dates = { today, tomorrow: addDays(today, 1), nextWeek: getNextWeekStart(today) };
  return (['today', 'tomorrow', 'nextWeek'] as const).map((name) => ({
    name,
    label: t(`dates.${name}`),
    date: dates[name],
  }));
}
