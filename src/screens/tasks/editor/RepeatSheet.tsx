import { isEqual } from 'lodash-es';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet, SheetBody } from '../../../components/Sheet';
import { WORKDAYS, type Recurrence, type RecurrencePattern } from '../../../models/recurrence';
import { getPattern } from '../../../models/taskForm';
import { getWeekday, type CalendarDate } from '../../../models/time';
import { useRepeatFormatter } from '../../../hooks/useRepeatFormatter';
import { CustomRepeatForm } from './CustomRepeatForm';

interface RepeatSheetProps {
  value: Recurrence | null;
  /** The task's due date, or today when it has none. */
  startDate: CalendarDate;
  onChange: (pattern: RecurrencePattern | null) => void;
  onClose: () => void;
}

export function RepeatSheet({ value, startDate, onChange, onClose }: RepeatSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const formatRepeat = useRepeatFormatter();
  const [isCustomShown, setIsCustomShown] = useState(false);
  const currentPattern = value && getPattern(value);
  const weeklyPattern: RecurrencePattern = {
    frequency: 'weekly',
    interval: 1,
    weekdays: [getWeekday(startDate)],
  };
  const presets: (RecurrencePattern | null)[] = [
    null,
    { frequency: 'daily', interval: 1, weekdays: [] },
    { frequency: 'weekly', interval: 1, weekdays: WORKDAYS },
    weeklyPattern,
    { frequency: 'monthly', interval: 1, weekdays: [] },
    { frequency: 'yearly', interval: 1, weekdays: [] },
  ];
  const isCustom = !presets.some((preset) => isEqual(preset, currentPattern));

  function choosePattern(pattern: RecurrencePattern | null): void {
    onClose();
    onChange(pattern);
  }

  function renderPreset(pattern: RecurrencePattern | null): ReactNode {
    const isSelected = isEqual(pattern, currentPattern);
    const rule = isSelected ? value : pattern && { ...pattern, anchorDate: startDate };
    const title = rule === null ? t('repeat.never') : formatRepeat(rule);
    return (
      <ListRow
        key={title}
        role="radio"
        aria-checked={isSelected}
        title={title}
        trailing={isSelected ? <Icon icon={Check} tone="primary" /> : null}
        onPress={() => choosePattern(pattern)}
      />
    );
  }

  return (
    <Sheet
      isOpen
      layout="custom"
      title={t(isCustomShown ? 'repeat.customTitle' : 'repeat.title')}
      onClose={onClose}
    >
      {isCustomShown ? (
        <CustomRepeatForm
          initialPattern={currentPattern ?? weeklyPattern}
          startDate={startDate}
          onConfirm={choosePattern}
        />
      ) : (
        <SheetBody>
          <RowGroup>
            {presets.map(renderPreset)}
            <ListRow
              title={t('repeat.custom')}
              value={isCustom && value ? formatRepeat(value) : undefined}
              valueTone="primary"
              onPress={() => setIsCustomShown(true)}
            />
          </RowGroup>
        </SheetBody>
      )}
    </Sheet>
  );
}
