import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { renderComponent } from '../../test/renderComponent';
import type { Weekday } from '../models/time';
import { DateTimeSheet } from './DateTimeSheet';

async function renderSheet(
  props: Partial<ComponentProps<typeof DateTimeSheet>>,
  firstWeekday: Weekday = 1,
) {
  const onConfirm = jest.fn();
  await renderComponent(
    <DateTimeSheet
      isOpen
      title="Due"
      value={null}
      timeMode="none"
      onClose={jest.fn()}
      onConfirm={onConfirm}
      {...props}
    />,
    { startTime: Date.parse('2027-01-11T10:00:00Z'), locale: { firstWeekday } },
  );
  return onConfirm;
}

function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
}

it('confirms a day with one tap when there is no time', async () => {
  const onConfirm = await renderSheet({});
  pressControl(/ 14 January 2027/);
  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-01-14', minuteOfDay: null });
});

it('keeps the time when the day changes', async () => {
  const onConfirm = await renderSheet({
    timeMode: 'optional',
    value: { date: '2027-01-12', minuteOfDay: 900 },
  });
  pressControl('Next month');
  pressControl(/ 3 February 2027/);
  pressControl('Done');
  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-02-03', minuteOfDay: 900 });
});

it('removes an optional time', async () => {
  const onConfirm = await renderSheet({
    timeMode: 'optional',
    value: { date: '2027-01-12', minuteOfDay: 900 },
  });
  pressControl('Remove time');
  pressControl('Done');
  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-01-12', minuteOfDay: null });
});

it('gives a shortcut the default time when a time is required', async () => {
  const onConfirm = await renderSheet({
    timeMode: 'required',
    shortcuts: [{ label: 'Tomorrow', date: '2027-01-12' }],
  });
  pressControl('Tomorrow');
  expect(onConfirm).toHaveBeenCalledWith({ date: '2027-01-12', minuteOfDay: 540 });
});

it('stays open with the message of a rejected value', async () => {
  const onClose = jest.fn();
  const onConfirm = await renderSheet({
    timeMode: 'required',
    validateValue: () => 'Too early',
    onClose,
  });
  pressControl('Done');
  expect(screen.getByRole('alert')).toHaveTextContent('Too early');
  expect(onClose).not.toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('disables days and months after maxDate', async () => {
  await renderSheet({ maxDate: '2027-01-11' });
  expect(screen.getByLabelText(/ 11 January 2027/)).toBeEnabled();
  expect(screen.getByLabelText(/ 12 January 2027/)).toBeDisabled();
  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

it('jumps to a month of another year', async () => {
  const onConfirm = await renderSheet({});
  pressControl(/choose month and year/);
  pressControl('Next year');
  pressControl('February 2028');
  pressControl(/ 29 February 2028/);
  expect(onConfirm).toHaveBeenCalledWith({ date: '2028-02-29', minuteOfDay: null });
});

it.each([
  [0, 'SMTWTFS'],
  [1, 'MTWTFSS'],
] as const)('starts the week on weekday %i', async (firstWeekday, expected) => {
  await renderSheet({}, firstWeekday);
  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => String(initial.props.children)).join('')).toBe(expected);
});
