import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type StackState = StackNavigationState<ParamListBase>;

/**
 * The stack router moves a buried screen to the top when its `getId` matches, and a reordered
 * native stack stops responding to touches. This override returns to that screen instead.
 */
export function popInsteadOfReorder<State extends StackState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const nextState = router.getStateForAction(state, action, options);
      if (nextState?.stale !== false || (action.type !== 'NAVIGATE' && action.type !== 'PUSH')) {
        return nextState;
      }
      const topRoute = nextState.routes[nextState.index];
      const index = state.routes.findIndex((route) => route.key === topRoute?.key);
      return index === -1
        ? nextState
        : { ...nextState, index, routes: [...state.routes.slice(0, index), topRoute] };
    },
  };
}
