import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../../components/Chip';
import { DateTimeSheet, type DateTimeValue } from '../../../components/DateTimeSheet';
import { useToday } from '../../../hooks/useClock';
import { useDevice } from '../../../hooks/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { addDays, toInstant, toWallTime } from '../../../models/time';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';

export function EntryDateChip({ editor }: { editor: EntryEditor }): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const formatter = useFormatter();
  const today = useToday();
  const { clock } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const writtenAt = useStore(editor.store, (state) => state.fields.writtenAt);
  const utcOffset = useStore(editor.store, (state) => state.fields.utcOffset);
  const wallTime = toWallTime(writtenAt, utcOffset);
  const label = formatter.formatDayAndTime(wallTime, today);

  function changeDate({ date, minuteOfDay }: DateTimeValue): void {
    // An unchanged reading keeps the offset of the zone where the entry was written.
    if (date !== wallTime.date || minuteOfDay !== wallTime.minuteOfDay) {
      const instant = toInstant({ date, minuteOfDay: minuteOfDay ?? wallTime.minuteOfDay }, clock);
      editor.changeFields({ writtenAt: instant, utcOffset: clock.getUtcOffset(instant) });
    }
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        accessibilityLabel={t('editor.changeDate', { date: label })}
        onPress={() => setIsSheetOpen(true)}
      />
      <DateTimeSheet
        isOpen={isSheetOpen}
        title={t('editor.dateTitle')}
        value={wallTime}
        timeMode="required"
        maxDate={wallTime.date > today ? wallTime.date : today}
        shortcuts={[
          { label: t('common:dates.today'), date: today },
          { label: t('common:dates.yesterday'), date: addDays(today, -1) },
        ]}
        onConfirm={changeDate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
