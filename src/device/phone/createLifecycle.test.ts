import { AppState } from 'react-native';
import { createLifecycle } from './createLifecycle';

jest.mock('react-native', () => ({
  AppState: { currentState: 'unknown', addEventListener: jest.fn() },
}));

test('reads an unknown state as inactive', () => {
  expect(createLifecycle().getState()).toBe('inactive');
});

test.each(['active', 'inactive', 'background'])('forwards the state %s', (state) => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(state);
});
