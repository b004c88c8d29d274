import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { ScrollView, Text } from 'react-native';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { listPlannedTitles, planTasks } from '../../../test/planFixtures';
import { App } from '../../App';

beforeAll(() => {
  // The preset's ScrollView has no native node, which the sortable list needs to follow scrolling.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
  notifyManager.setNotifyFunction((notify) => void act(notify));
});

async function renderToday(app: TestApp, onCommit = () => {}) {
  await app.preferences.update({ hasFinishedOnboarding: true });
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={app} />
    </Profiler>,
  );
  await screen.findByText('Add to plan');
}

function triggerAccessibilityAction(rowName: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('re-renders only the row and the totals when a task is completed', async () => {
  const app = await createTestApp();
  const [task] = await planTasks(app, ['Call bank', 'Pay rent', 'Water plants']);
  await app.checkIns.createCheckIn({ mood: 4 });
  const onCommit = jest.fn();
  await renderToday(app, onCommit);
  await screen.findByText(/^Good · /);

  // Each render of a component gives its Text elements new props objects.
  const listTextProps = () => screen.UNSAFE_getAllByType(Text).map((text) => text.props);
  const initialProps = new Set(listTextProps());
  const renderedTexts = new Set<unknown>();
  onCommit.mockImplementation(() =>
    listTextProps()
      .filter((props) => !initialProps.has(props))
      .forEach((props) => renderedTexts.add(props.children)),
  );

  await act(() => app.tasks.completeTask(task.id));
  await screen.findByText('Two to go');

  expect(renderedTexts).toEqual(new Set(['Call bank', '1/3', 'Two to go', 'Effort 3 of 10']));
});

it('reorders the plan with accessibility actions in quick succession', async () => {
  const app = await createTestApp();
  await planTasks(app, ['First', 'Second', 'Third']);
  await renderToday(app);

  triggerAccessibilityAction(/^Third/, 'moveUp');
  triggerAccessibilityAction(/^Third/, 'moveUp');

  await waitFor(async () =>
    expect(await listPlannedTitles(app)).toEqual(['Third', 'First', 'Second']),
  );
});

it('removes an item with an accessibility action, and offers Undo', async () => {
  const app = await createTestApp();
  await planTasks(app, ['First', 'Second']);
  await renderToday(app);

  triggerAccessibilityAction(/^First/, 'delete');

  expect(await screen.findByText('Removed “First” from the plan')).toBeOnTheScreen();
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  expect(await screen.findByText('One to go')).toBeOnTheScreen();
});
