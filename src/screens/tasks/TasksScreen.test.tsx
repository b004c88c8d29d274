import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../test/createTestApp';
import { renderProfiledApp } from '../../../test/renderProfiledApp';
import { motion } from '../../theme/tokens';

// FlashList and the completion delay update state from timers.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

async function openTasksTab(titles: string[]) {
  const app = await createTestApp();
  for (const title of titles) {
    await app.tasks.createTask({ title });
    app.device.clock.advance(1);
  }
  const profile = await renderProfiledApp(app);
  fireEvent.press(screen.getByRole('button', { name: 'Tasks' }));
  await screen.findByText(`No date · ${titles.length}`);
  return profile;
}

it('re-renders only the row, the totals and the toast when a task is completed', async () => {
  const profile = await openTasksTab(['Call bank', 'Pay rent', 'Water plants', 'Post parcel']);
  const renderedTexts = profile.recordRenderedTexts();

  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name: 'Pay rent' })));
  await act(() => jest.advanceTimersByTimeAsync(motion.completionDelay));

  expect(screen.queryByText('Pay rent')).toBeNull();
  expect(renderedTexts).toEqual(
    new Set(['Pay rent', 'No date · 4', 'No date · 3', 'Completed “Pay rent”', 'Undo']),
  );
});

it.each(['Title', 'Notes'])(
  're-renders only the editor’s %s field when a character is typed',
  async (label) => {
    const profile = await openTasksTab(['Call bank']);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'New task' })));
    // The first edit also arms the discard guard.
    await act(async () => fireEvent.changeText(await screen.findByLabelText(label), 'a'));
    const renderedTexts = profile.recordRenderedTexts();

    await act(async () => fireEvent.changeText(screen.getByLabelText(label), 'ab'));

    expect(renderedTexts).toEqual(new Set(['ab']));
  },
);
