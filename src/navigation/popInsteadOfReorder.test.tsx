import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { popInsteadOfReorder } from './popInsteadOfReorder';

const OPTIONS = {
  routeNames: ['Main', 'Task', 'Entry'],
  routeParamList: {},
  routeGetIdList: { Task: ({ params }) => params.id },
};

function reduceActions(actions) {
  const stackRouter = StackRouter({});
  const router = { ...stackRouter, ...popInsteadOfReorder(stackRouter) };
  return actions.reduce(
    (state, action) => router.getStateForAction(state, action, OPTIONS),
    router.getInitialState(OPTIONS),
  );
}

const OPEN_TASK_AND_ENTRY = [StackActions.push('Task', { id: 'a' }), StackActions.push('Entry')];

it.each([CommonActions.navigate('Task', { id: 'a' }), StackActions.push('Task', { id: 'a' })])(
  'pops to a buried screen with the same id on $type',
  (action) => {
    const state = reduceActions([...OPEN_TASK_AND_ENTRY, action]);

    expect(state).toMatchObject({ index: 1, routes: [{ name: 'Main' }, { name: 'Task' }] });
  },
);

it('pushes a screen with another id', () => {
  const state = reduceActions([...OPEN_TASK_AND_ENTRY, StackActions.push('Task', { id: 'b' })]);

  expect(state.routes.map((route) => route.name)).toEqual(['Main', 'Task', 'Entry', 'Task']);
});
