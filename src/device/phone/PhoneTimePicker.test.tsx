import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneTimePicker } from './PhoneTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <PhoneTimePicker
      minuteOfDay={15 * 60 + 5}
      onChange={onChange}
      accessibilityLabel="Time"
      uses24HourClock
      colorScheme="dark"
    />,
  );
  return onChange;
}

test('converts between minutes and the UTC time of the iOS picker', () => {
  const onChange = renderPicker('ios');
  const [props] = DateTimePicker.mock.lastCall;

  props.onValueChange({}, new Date('2025-01-01T00:30:00Z'));

  expect(props).toMatchObject({ value: new Date('2025-01-01T15:05:00Z'), timeZoneName: 'UTC' });
  expect(onChange).toHaveBeenCalledWith(30);
});

test('shows the time on Android, and opens the dialog when pressed', () => {
  const onChange = renderPicker('android');

  fireEvent.press(screen.getByText('15:05'));
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  options.onValueChange({}, new Date('2027-03-10T23:59:00Z'));

  expect(options).toMatchObject({ mode: 'time', is24Hour: true, timeZoneName: 'UTC' });
  expect(onChange).toHaveBeenCalledWith(1439);
});
