import { createNativeStub } from '../../../test/phone/createNativeStub';
import { getConfiguration } from './getConfiguration';

test.each([
  ['https://sync.example.com', 'https://sync.example.com'],
  ['', null],
])('maps the build setting "%s" and refuses insecure servers', (setting, syncServerUrl) => {
  const nativeDevice = createNativeStub({
    getAppVersion: () => '1.2.0',
    getSyncServerUrl: () => setting,
  });

  expect(getConfiguration(nativeDevice)).toEqual({
    appVersion: '1.2.0',
    syncServerUrl,
    allowsInsecureServer: false,
  });
});
