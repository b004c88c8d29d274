import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../hooks/useClock';
import type { CalendarDate } from '../models/time';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { clampDate, isDateInRange, type DateRange } from './calendar/dateRange';
import { TimeRow } from './calendar/TimeRow';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { InlineMessage } from './InlineMessage';
import { MonthCalendar } from './MonthCalendar';
import { Sheet, SheetBody, SheetFooter } from './Sheet';

export interface DateTimeValue {
  date: CalendarDate;
  /** `null` for a date without a time. */
  minuteOfDay: number | null;
}

interface DateTimeFormProps extends DateRange {
  /** The initial selection. `null` starts on today. */
  value: DateTimeValue | null;
  /** With `none`, a tap on a day confirms it. */
  timeMode: 'none' | 'optional' | 'required';
  /** The time that is offered when `value` has none. Defaults to 9:00. */
  defaultMinuteOfDay?: number;
  /** A tap confirms the shortcut. Without `minuteOfDay`, it keeps the selected time. */
  shortcuts?: readonly { label: string; date: CalendarDate; minuteOfDay?: number }[];
  /** Returns a message that keeps the sheet open, or `undefined` to accept the value. */
  validateValue?: (value: DateTimeValue) => string | undefined;
  /** Called after `onClose`, as is `onClear`. */
  onConfirm: (value: DateTimeValue) => void;
  onClear?: () => void;
  onClose: () => void;
}

interface DateTimeSheetProps extends DateTimeFormProps {
  isOpen: boolean;
  title: string;
}

export function DateTimeSheet({ isOpen, title, ...formProps }: DateTimeSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose} layout="custom">
      <DateTimeForm {...formProps} />
    </Sheet>
  );
}

function DateTimeForm({
  value,
  timeMode,
  defaultMinuteOfDay = 9 * 60,
  shortcuts = [],
  validateValue,
  onConfirm,
  onClear,
  onClose,
  ...range
}: DateTimeFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [error, setError] = useState<string>();
  const [draft, setDraft] = useState<DateTimeValue>({
    date: value?.date ?? clampDate(today, range),
    minuteOfDay:
      timeMode === 'none'
        ? null
        : (value?.minuteOfDay ?? (timeMode === 'required' ? defaultMinuteOfDay : null)),
  });
  const hasTime = timeMode !== 'none';
  const availableShortcuts = shortcuts.filter(({ date }) => isDateInRange(date, range));

  function updateDraft(changes: Partial<DateTimeValue>): void {
    setDraft({ ...draft, ...changes });
    setError(undefined);
  }

  function confirmValue(confirmedValue: DateTimeValue): void {
    const message = validateValue?.(confirmedValue);
    setDraft(confirmedValue);
    setError(message);
    if (message === undefined) {
      onClose();
      onConfirm(confirmedValue);
    }
  }

  return (
    <>
      <SheetBody>
        {availableShortcuts.length > 0 && (
          <ChipGroup layout="scroll">
            {availableShortcuts.map(({ label, date, minuteOfDay = draft.minuteOfDay }) => (
              <Chip key={label} label={label} onPress={() => confirmValue({ date, minuteOfDay })} />
            ))}
          </ChipGroup>
        )}
        <MonthCalendar
          {...range}
          selectedDate={hasTime || value ? draft.date : null}
          onSelectDate={(date) =>
            hasTime ? updateDraft({ date }) : confirmValue({ ...draft, date })
          }
        />
      </SheetBody>
      {(hasTime || onClear !== undefined || error !== undefined) && (
        <SheetFooter>
          {hasTime && (
            <TimeRow
              minuteOfDay={draft.minuteOfDay}
              defaultMinuteOfDay={defaultMinuteOfDay}
              isRemovable={timeMode === 'optional'}
              onChange={(minuteOfDay) => updateDraft({ minuteOfDay })}
            />
          )}
          {error ? <InlineMessage tone="danger" message={error} /> : null}
          <View style={styles.buttons}>
            {onClear && (
              <Button
                label={t('clear')}
                variant="secondary"
                style={styles.button}
                onPress={() => {
                  onClose();
                  onClear();
                }}
              />
            )}
            {hasTime && (
              <Button label={t('done')} style={styles.button} onPress={() => confirmValue(draft)} />
            )}
          </View>
        </SheetFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
