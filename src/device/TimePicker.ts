import type { ComponentType } from 'react';

export interface TimePickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
}

/** An inline control that shows a time of day and opens the platform's picker when pressed. */
export type TimePicker = ComponentType<TimePickerProps>;
