import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet, type DateTimeValue } from '../../../components/DateTimeSheet';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useDevice } from '../../../hooks/useDevice';
import { listReminderSuggestions } from '../../../models/reminderSuggestions';
import type { TaskTiming } from '../../../models/taskForm';
import { toInstant, toLocalDate, toLocalWallTime, type Instant } from '../../../models/time';

interface ReminderSheetProps {
  timing: TaskTiming;
  onChange: (remindAt: Instant | null) => void;
  onClose: () => void;
}

export function ReminderSheet({ timing, onChange, onClose }: ReminderSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { clock } = useDevice();
  const currentMinute = useCurrentMinute();
  const suggestions = listReminderSuggestions(timing, currentMinute, clock);
  const initialInstant = timing.remindAt ?? suggestions[0]?.instant ?? currentMinute;

  function resolveValue({ date, minuteOfDay }: DateTimeValue): Instant {
    return toInstant({ date, minuteOfDay: minuteOfDay ?? 0 }, clock);
  }

  return (
    <DateTimeSheet
      isOpen
      title={t('editor.reminder')}
      timeMode="required"
      value={toLocalWallTime(initialInstant, clock)}
      minDate={toLocalDate(currentMinute, clock)}
      shortcuts={suggestions.map(({ name, instant }) => ({
        label: t(`editor.reminderShortcuts.${name}`),
        ...toLocalWallTime(instant, clock),
      }))}
      validateValue={(value) =>
        resolveValue(value) > clock.getTime() ? undefined : t('editor.reminderInPast')
      }
      onConfirm={(value) => onChange(resolveValue(value))}
      onClear={timing.remindAt === null ? undefined : () => onChange(null)}
      onClose={onClose}
    />
  );
}
