import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './createHaptics';

jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: new Proxy({}, { get: (_target, name) => name }),
  trigger: jest.fn(),
}));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays %s as %s', (effect, feedbackType) => {
  createHaptics().playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
