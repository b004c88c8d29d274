import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../../../../test/createTestApp';
import { renderProfiledApp } from '../../../../test/renderProfiledApp';

async function openNewEntry() {
  const profile = await renderProfiledApp(await createTestApp());
  fireEvent.press(screen.getByRole('button', { name: 'Journal' }));
  await screen.findByText('No entries yet');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'New entry' })));
  return profile;
}

it('re-renders only the title when a character is typed into it', async () => {
  const profile = await openNewEntry();
  fireEvent.changeText(screen.getByLabelText('Title'), 'a');
  const renderedTexts = profile.recordRenderedTexts();

  fireEvent.changeText(screen.getByLabelText('Title'), 'ab');

  expect(renderedTexts).toEqual(new Set(['ab']));
});
