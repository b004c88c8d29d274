import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { MINUTE_MS, toUtcMidnight, toWallTime } from '../../models/time';
import { colorsByScheme } from '../../theme/colors';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';
import type { TimePickerProps } from '../TimePicker';

// The picker works in UTC, where every minute of a day exists exactly once.
const REFERENCE_MIDNIGHT = toUtcMidnight('2025-01-01');

export function PhoneTimePicker({
  minuteOfDay,
  onChange,
  accessibilityLabel,
  uses24HourClock,
  colorScheme,
}: TimePickerProps): ReactNode {
  const colors = colorsByScheme[colorScheme];
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(REFERENCE_MIDNIGHT + minuteOfDay * MINUTE_MS),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toWallTime(date.getTime(), 0).minuteOfDay),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const formattedTime = pickerProps.value.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formattedTime }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.primaryTint : colors.surfaceMuted },
      ]}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[typography.bodyMedium, { color: colors.text }]}
      >
        {formattedTime}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 14 },
});
