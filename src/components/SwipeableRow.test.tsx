import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderComponent } from '../../test/renderComponent';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

async function renderRow() {
  const triggeredActions: string[] = [];
  await renderComponent(
    <SwipeableRow
      recyclingKey="task"
      completeAction={{ onTrigger: () => triggeredActions.push('complete') }}
      deleteAction={{ onTrigger: () => triggeredActions.push('delete') }}
    >
      {(accessibilityProps) => (
        <ListRow title="Call bank" onPress={jest.fn()} {...accessibilityProps} />
      )}
    </SwipeableRow>,
  );
  return triggeredActions;
}

async function swipeRow(translationX: number, finalState: State = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('swipe-task'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]);
    await Promise.resolve();
  });
}

it.each([
  [120, ['complete']],
  [-120, ['delete']],
  [40, []],
])('handles a swipe of %i points by triggering %j', async (translationX, expected) => {
  const triggeredActions = await renderRow();
  await swipeRow(translationX);
  expect(triggeredActions).toEqual(expected);
});

it('ignores a swipe that the system cancels', async () => {
  const triggeredActions = await renderRow();
  await swipeRow(-120, State.CANCELLED);
  expect(triggeredActions).toEqual([]);
});

it('offers a swipe as an accessibility action', async () => {
  const triggeredActions = await renderRow();
  fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(triggeredActions).toEqual(['delete']);
});
