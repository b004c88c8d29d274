import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeSheet, type DateTimeValue } from '../../../components/DateTimeSheet';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useToday } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { getDueDate } from '../../../models/task';
import { applyDue, applyRepeat, TIMING_FIELDS, type TaskTiming } from '../../../models/taskForm';
import { toInstant, toLocalWallTime, type Instant } from '../../../models/time';
import { createStyles } from '../../../theme/createStyles';
import { NotificationsOffMessage } from '../../reminders/NotificationsOffMessage';
import { SystemReminderSwitch } from '../../reminders/SystemReminderSwitch';
import { useDateShortcuts } from '../useDateShortcuts';
import { useDueFormatter } from '../useDueFormatter';
import { useRepeatFormatter } from '../../../hooks/useRepeatFormatter';
import { ReminderSheet } from './ReminderSheet';
import { RepeatSheet } from './RepeatSheet';
import type { EditorForm } from './useTaskForm';

export function TimingFields({ form }: { form: EditorForm }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const {
    reminders,
    device: { clock },
  } = useServices();
  const today = useToday();
  const dateShortcuts = useDateShortcuts();
  const formatDue = useDueFormatter();
  const formatRepeat = useRepeatFormatter();
  const [openSheet, setOpenSheet] = useState<'due' | 'reminder' | 'repeat' | null>(null);
  const { control } = form;
  const [dueDate, dueAt, remindAt, recurrence] = useWatch({ control, name: TIMING_FIELDS });
  const { errors } = useFormState({ control, name: 'remindAt' });
  const timing = { dueDate, dueAt, remindAt, recurrence };
  const dateOnlyValue = dueDate === null ? null : { date: dueDate, minuteOfDay: null };
  const closeSheet = (): void => setOpenSheet(null);

  function setTiming(nextTiming: TaskTiming): void {
    TIMING_FIELDS.forEach((name) => form.setValue(name, nextTiming[name], { shouldDirty: true }));
    form.clearErrors('remindAt');
  }

  function setDue({ date, minuteOfDay }: DateTimeValue): void {
    const due =
      minuteOfDay === null
        ? { dueDate: date, dueAt: null }
        : { dueDate: null, dueAt: toInstant({ date, minuteOfDay }, clock) };
    setTiming(applyDue(timing, due, clock));
  }

  function setReminder(instant: Instant | null): void {
    setTiming({ ...timing, remindAt: instant });
    if (instant !== null) {
      void reminders.requestPermissionIfNeeded();
    }
  }

  function getValueProps(
    value: string | null,
    emptyLabel: string,
  ): Pick<ListRowProps, 'value' | 'valueTone'> {
    return { value: value ?? emptyLabel, valueTone: value === null ? 'muted' : 'default' };
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          title={t('editor.due')}
          {...getValueProps(formatDue(timing), t('editor.none'))}
          onPress={() => setOpenSheet('due')}
        />
        <View>
          <ListRow
            icon={Bell}
            title={t('editor.reminder')}
            {...getValueProps(formatDue({ dueDate: null, dueAt: remindAt }), t('editor.none'))}
            onPress={() => setOpenSheet('reminder')}
          />
          {errors.remindAt && (
            <InlineMessage
              tone="danger"
              message={t('editor.reminderInPast')}
              style={styles.error}
            />
          )}
          {remindAt !== null && <NotificationsOffMessage style={styles.warning} />}
        </View>
        <ListRow
          icon={Repeat}
          title={t('repeat.title')}
          {...getValueProps(recurrence && formatRepeat(recurrence), t('repeat.never'))}
          onPress={() => setOpenSheet('repeat')}
        />
        <Controller
          control={control}
          name="isLinked"
          render={({ field }) => (
            <SystemReminderSwitch value={field.value} onChange={field.onChange} />
          )}
        />
      </RowGroup>
      <DateTimeSheet
        isOpen={openSheet === 'due'}
        title={t('editor.dueTitle')}
        timeMode="optional"
        value={dueAt === null ? dateOnlyValue : toLocalWallTime(dueAt, clock)}
        shortcuts={dateShortcuts}
        onConfirm={setDue}
        onClear={
          dueDate === null && dueAt === null
            ? undefined
            : () => setTiming(applyDue(timing, { dueDate: null, dueAt: null }, clock))
        }
        onClose={closeSheet}
      />
      {openSheet === 'reminder' && (
        <ReminderSheet timing={timing} onChange={setReminder} onClose={closeSheet} />
      )}
      {openSheet === 'repeat' && (
        <RepeatSheet
          value={recurrence}
          startDate={getDueDate(timing, clock) ?? today}
          onChange={(pattern) => setTiming(applyRepeat(timing, pattern, today, clock))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  error: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  warning: { marginHorizontal: spacing.lg, marginTop: -spacing.xs },
}));
