import { Linking } from 'react-native';
import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createLinks } from './createLinks';

jest.mock('react-native', () => ({
  Linking: { getInitialURL: jest.fn(), addEventListener: jest.fn() },
}));

test.each([
  ['evenlark://plus', null, 'evenlark://plus'],
  [null, 'evenlark://today', 'evenlark://today'],
  [undefined, undefined, null],
])('resolves the scene URL %s and the launch URL %s', async (sceneUrl, launchUrl, expectedUrl) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const links = createLinks(createNativeStub({ getSceneUrl: async () => sceneUrl }));

  expect(await links.getInitialUrl()).toBe(expectedUrl);
});

test('forwards the URL of an incoming link', () => {
  const listener = jest.fn();
  createLinks(createNativeStub()).subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'evenlark://check-in' });

  expect(listener).toHaveBeenCalledWith('evenlark://check-in');
});
