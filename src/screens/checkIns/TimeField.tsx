import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DateTimeSheet, type DateTimeValue } from '../../components/DateTimeSheet';
import { useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import { moveMoment, type OffsetInstant } from '../../models/moveMoment';
import { toWallTime } from '../../models/time';
import { spacing } from '../../theme/tokens';
import type { CheckInFieldProps } from './useCheckInForm';

export function TimeField({ control }: CheckInFieldProps): ReactNode {
  const { t } = useTranslation('checkIns');
  const { clock } = useDevice();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const atField = useController({ control, name: 'at' }).field;
  const offsetField = useController({ control, name: 'utcOffset' }).field;
  const wallTime = toWallTime(atField.value, offsetField.value);
  const label = useFormatter().formatDayAndTime(wallTime, today);

  function resolveValue({ date, minuteOfDay }: DateTimeValue): OffsetInstant {
    const moment = { at: atField.value, utcOffset: offsetField.value };
    return moveMoment(moment, { date, minuteOfDay: minuteOfDay ?? wallTime.minuteOfDay }, clock);
  }

  function confirmValue(value: DateTimeValue): void {
    if (value.date !== wallTime.date || value.minuteOfDay !== wallTime.minuteOfDay) {
      const { at, utcOffset } = resolveValue(value);
      atField.onChange(at);
      offsetField.onChange(utcOffset);
    }
  }

  return (
    <View style={styles.row}>
      <Chip
        icon={Clock}
        label={label}
        accessibilityLabel={t('time.change', { time: label })}
        onPress={() => setIsSheetOpen(true)}
      />
      <DateTimeSheet
        isOpen={isSheetOpen}
        title={t('time.title')}
        value={wallTime}
        timeMode="required"
        maxDate={wallTime.date > today ? wallTime.date : today}
        validateValue={(value) =>
          resolveValue(value).at > clock.getTime() ? t('time.inFuture') : undefined
        }
        onConfirm={confirmValue}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center', marginTop: spacing.xs } });
