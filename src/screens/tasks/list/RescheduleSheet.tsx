import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Sheet } from '../../../components/Sheet';
import { useToday } from '../../../hooks/useClock';
import { useDevice } from '../../../hooks/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { getDueDate, type Task } from '../../../models/task';
import { getWeekday, type CalendarDate } from '../../../models/time';
import { createStyles } from '../../../theme/createStyles';
import { useDateShortcuts } from '../useDateShortcuts';
import { ActionTile } from './ActionTile';
import { TaskMenuRows } from './TaskMenuRows';

export interface RescheduleTarget {
  ids: string[];
  /** Set when the sheet opens from a row. It then offers that task's other actions too. */
  task?: Task;
}

interface RescheduleSheetProps {
  target: RescheduleTarget;
  onSelectTask: (task: Task) => void;
  onRescheduled: () => void;
  onClose: () => void;
}

const SHORTCUT_ICONS = { today: Sun, tomorrow: Sunrise, nextWeek: CalendarArrowUp };

export function RescheduleSheet({
  target: { ids, task },
  onSelectTask,
  onRescheduled,
  onClose,
}: RescheduleSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { clock } = useDevice();
  const formatter = useFormatter();
  const today = useToday();
  const shortcuts = useDateShortcuts();
  const { rescheduleTasks } = useTaskActions();
  const [isCalendarShown, setIsCalendarShown] = useState(false);

  function chooseDate(date: CalendarDate | null): void {
    onClose();
    onRescheduled();
    void rescheduleTasks(ids, date);
  }

  const dateChoices = (
    <View role="group" aria-label={t('reschedule.title')} style={styles.choices}>
      <View style={styles.row}>
        {shortcuts.map(({ name, label, date }) => (
          <ActionTile
            key={name}
            icon={SHORTCUT_ICONS[name]}
            label={label}
            detail={t('row.weekdayAndDate', {
              weekday: formatter.formatWeekday(getWeekday(date), 'short'),
              date: formatter.formatShortDate(date, date),
            })}
            style={styles.tile}
            onPress={() => chooseDate(date)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="compact"
          icon={CalendarDays}
          label={t('reschedule.pickDate')}
          style={styles.button}
          onPress={() => setIsCalendarShown(true)}
        />
        <Button
          variant="secondary"
          size="compact"
          icon={CalendarOff}
          label={t('reschedule.noDate')}
          style={styles.button}
          onPress={() => chooseDate(null)}
        />
      </View>
    </View>
  );

  return (
    <Sheet isOpen title={task?.title ?? t('reschedule.title')} onClose={onClose}>
      {isCalendarShown ? (
        <MonthCalendar
          selectedDate={task ? getDueDate(task, clock) : null}
          minDate={today}
          onSelectDate={chooseDate}
        />
      ) : (
        <>
          {task?.status !== 'done' && dateChoices}
          {task && <TaskMenuRows task={task} onSelectTask={onSelectTask} onClose={onClose} />}
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  choices: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flexBasis: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  button: { flex: 1 },
}));
