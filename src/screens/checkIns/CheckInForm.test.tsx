import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createTestApp } from '../../../test/createTestApp';
import { renderComponent } from '../../../test/renderComponent';
import { ServicesContext } from '../../hooks/useServices';
import { Stack } from '../../navigation/Stack';
import { CheckInForm } from './CheckInForm';
import { NoteField } from './NoteField';

const NO_TAGS = { feelings: [], influences: [] };

/** A host element gets a new props object whenever its owner renders. */
function getHostProps() {
  const elements = screen.root.findAll(({ type }) => typeof type === 'string');
  return new Map(elements.map((element) => [element, element.props]));
}

it('re-renders only the note field when a character is typed', async () => {
  const onRender = jest.fn();
  await renderComponent(
    <ServicesContext value={await createTestApp()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="CheckInEditor">
            {() => (
              <Profiler id="form" onRender={onRender}>
                <CheckInForm checkIn={null} recentTags={NO_TAGS} onClose={jest.fn()} />
              </Profiler>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  // The first edit also arms the discard guard.
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'a'));
  const previousProps = getHostProps();
  onRender.mockClear();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'ab'));

  const noteElements = screen.UNSAFE_getByType(NoteField).findAll(() => true);
  const renderedElsewhere = [...getHostProps()]
    .filter(
      ([element, props]) => props !== previousProps.get(element) && !noteElements.includes(element),
    )
    .map(([element]) => element.type);
  expect(screen.getByText('2 / 1000')).toBeOnTheScreen();
  expect(onRender).toHaveBeenCalledTimes(1);
  expect(renderedElsewhere).toEqual([]);
});
