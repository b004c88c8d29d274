import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/device/TimePicker';
import './browserTimePicker.css';
import { formatTimeValue, parseTimeValue } from './formatters';

function formatLabel({ minuteOfDay, uses24HourClock }: TimePickerProps): string {
  if (uses24HourClock) return formatTimeValue(minuteOfDay);
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}${formatTimeValue(minuteOfDay).slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The input follows the browser's locale, so it is transparent over a label that follows the device's. */
export function BrowserTimePicker(props: TimePickerProps): ReactElement {
  return (
    <span className="time-picker" data-color-scheme={props.colorScheme}>
      <span aria-hidden>{formatLabel(props)}</span>
      <input
        type="time"
        required
        aria-label={props.accessibilityLabel}
        value={formatTimeValue(props.minuteOfDay)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => {
          if (target.value) props.onChange(parseTimeValue(target.value));
        }}
      />
    </span>
  );
}
