import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../test/createTestApp';
import { listPlannedTitles, planTasks } from '../../../test/planFixtures';
import { renderProfiledApp } from '../../../test/renderProfiledApp';

function triggerAccessibilityAction(rowName: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

it('re-renders only the row and the totals when a task is completed', async () => {
  const app = await createTestApp();
  const [task] = await planTasks(app, ['Call bank', 'Pay rent', 'Water plants']);
  await app.checkIns.createCheckIn({ mood: 4 });
  const profile = await renderProfiledApp(app);
  await screen.findByText(/^Good · /);
  const renderedTexts = profile.recordRenderedTexts();

  await act(() => app.tasks.completeTask(task.id));
  await screen.findByText('Two to go');

  expect(renderedTexts).toEqual(new Set(['Call bank', '1/3', 'Two to go', 'Effort 3 of 10']));
});

it('reorders the plan with accessibility actions in quick succession', async () => {
  const app = await createTestApp();
  await planTasks(app, ['First', 'Second', 'Third']);
  await renderProfiledApp(app);

  triggerAccessibilityAction(/^Third/, 'moveUp');
  triggerAccessibilityAction(/^Third/, 'moveUp');

  await waitFor(async () =>
    expect(await listPlannedTitles(app)).toEqual(['Third', 'First', 'Second']),
  );
});

it('removes an item with an accessibility action, and offers Undo', async () => {
  const app = await createTestApp();
  await planTasks(app, ['First', 'Second']);
  await renderProfiledApp(app);

  triggerAccessibilityAction(/^First/, 'delete');

  expect(await screen.findByText('Removed “First” from the plan')).toBeOnTheScreen();
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  expect(await screen.findByText('One to go')).toBeOnTheScreen();
});
