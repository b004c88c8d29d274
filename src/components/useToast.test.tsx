import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from './Button';
import { useToast } from './useToast';

async function showUndoToast() {
  const onUndo = jest.fn();
  const onRender = jest.fn();
  function DeleteButton() {
    const { showToast } = useToast();
    onRender();
    return (
      <Button
        label="Delete"
        onPress={() =>
          showToast({ message: 'Deleted', actions: [{ label: 'Undo', onPress: onUndo }] })
        }
      />
    );
  }
  await renderComponent(<DeleteButton />);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  fireEvent.press(screen.getByText('Delete'));
  return { onUndo, onRender };
}

function advanceTime(durationMs: number) {
  act(() => {
    jest.advanceTimersByTime(durationMs);
  });
}

afterEach(() => jest.useRealTimers());

it('runs an action and hides the toast', async () => {
  const { onUndo } = await showUndoToast();
  fireEvent.press(screen.getByText('Undo'));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('announces the message', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await showUndoToast();
  expect(announce).toHaveBeenCalledWith('Deleted');
});

it('gives a replacement toast its own full timeout', async () => {
  await showUndoToast();
  advanceTime(6000);
  fireEvent.press(screen.getByText('Delete'));
  advanceTime(6000);
  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  advanceTime(1000);
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('extends the timeout while VoiceOver is on', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
  await showUndoToast();
  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  advanceTime(1000);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('does not re-render the caller', async () => {
  const { onRender } = await showUndoToast();
  expect(onRender).toHaveBeenCalledTimes(1);
});
