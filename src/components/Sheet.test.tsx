import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { OptionSheet } from './OptionSheet';
import { ConcealmentContext } from './overlay/ConcealmentContext';
import { Sheet } from './Sheet';
import { Text } from './Text';

function StackedSheets() {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <>
      <Button label="Open" onPress={() => setSheetCount(1)} />
      <Sheet isOpen={sheetCount > 0} title="Task" onClose={() => setSheetCount(0)}>
        <Button label="Remove" onPress={() => setSheetCount(2)} />
      </Sheet>
      <ConfirmSheet
        isOpen={sheetCount > 1}
        title="Remove it?"
        confirmLabel="Yes"
        onConfirm={jest.fn()}
        onClose={() => setSheetCount(1)}
      />
    </>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

it('unmounts its children when it closes', async () => {
  await renderComponent(<StackedSheets />);
  pressButton('Open');
  pressButton('Close');
  expect(screen.queryByText('Remove', { includeHiddenElements: true })).toBeNull();
});

it('exposes only the topmost sheet to screen readers', async () => {
  await renderComponent(<StackedSheets />);
  pressButton('Open');
  pressButton('Remove');
  expect(screen.getByRole('button', { name: 'Yes' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes only the topmost sheet on Android back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<StackedSheets />);
  pressButton('Open');
  pressButton('Remove');

  act(() => {
    expect(addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  });

  expect(screen.queryByText('Remove it?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Remove' })).toBeOnTheScreen();
});

it('stays mounted but invisible while its parent is concealed', async () => {
  await renderComponent(
    <ConcealmentContext value>
      <Sheet isOpen title="Versions" onClose={jest.fn()}>
        <Text>Private</Text>
      </Sheet>
    </ConcealmentContext>,
  );
  expect(screen.getByText('Private', { includeHiddenElements: true })).not.toBeVisible();
});

it('closes an option sheet before it reports the selection', async () => {
  const events: unknown[] = [];
  await renderComponent(
    <OptionSheet
      isOpen
      title="Category"
      selectedValue="work"
      options={[
        { value: null, label: 'None' },
        { value: 'work', label: 'Work' },
      ]}
      onClose={() => events.push('close')}
      onSelect={(value) => events.push(value)}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'None', checked: false }));
  expect(events).toEqual(['close', null]);
});
