import { isEqual, sortBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { useDevice } from './useDevice';
import { useFormatter } from './useFormatter';
import { getRuleWeekdays, WORKDAYS, type Recurrence } from '../models/recurrence';

/** Returns a function that describes a rule, such as "Every 2 weeks on Mon, Thu". */
export function useRepeatFormatter(): (rule: Recurrence) => string {
  const { t } = useTranslation('tasks');
  const { firstWeekday } = useDevice().locale;
  const formatter = useFormatter();

  function formatWeekly(rule: Recurrence): string {
    const weekdays = getRuleWeekdays(rule);
    if (rule.interval === 1 && isEqual(sortBy(weekdays), WORKDAYS)) {
      return t('repeat.workdays');
    }
    const names = sortBy(weekdays, (weekday) => (weekday - firstWeekday + 7) % 7).map((weekday) =>
      formatter.formatWeekday(weekday, weekdays.length === 1 ? 'long' : 'short'),
    );
    return t('repeat.weekly', { count: rule.interval, weekdays: names.join(', ') });
  }

  return (rule) => {
    const { frequency, interval: count, anchorDate } = rule;
    switch (frequency) {
      case 'weekly':
        return formatWeekly(rule);
      case 'monthly':
        return t('repeat.monthly', {
          count,
          day: t('repeat.dayOfMonth', { count: Number(anchorDate.slice(8)), ordinal: true }),
        });
      case 'yearly':
        return t('repeat.yearly', {
          count,
          date: formatter.formatShortDate(anchorDate, anchorDate),
        });
      case 'daily':
      case 'afterCompletion':
        return t(`repeat.${frequency}`, { count });
    }
  };
}
