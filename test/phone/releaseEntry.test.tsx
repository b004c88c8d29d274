import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createMemorySqlDriver } from '../../dev/sqlite/createMemorySqlDriver';
import { createNativeEvent, createNativeStub } from './createNativeStub';

let mockSqlDriver;

jest.mock('@bacons/text-decoder/install', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({
  open: () => ({
    executeSync: jest.fn(),
    executeRaw: async (sql, params) => ({ rawRows: await mockSqlDriver.execute(sql, params) }),
  }),
}));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: 'cache' },
  FileSystem: { exists: async () => false },
}));
jest.mock('react-native-haptic-feedback', () => ({ HapticFeedbackTypes: {} }));
jest.mock('react-native-keychain', () => ({
  getAllGenericPasswordServices: async () => [],
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));

test('index.js registers an app that migrates its database and shows onboarding', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  mockSqlDriver = await createMemorySqlDriver();
  NativeModules.EvenlarkDevice = createNativeStub({
    canAuthenticate: async () => true,
    getAppVersion: () => '1.0.0',
    getFirstWeekday: () => 1,
    getMonotonicTime: () => 0,
    getSyncServerUrl: () => '',
    getUtcOffsetSeconds: () => 0,
    onTimeChange: createNativeEvent().subscribe,
  });
  NativeModules.EvenlarkWidgets = createNativeStub({ listCheckIns: async () => [] });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [name, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  render(<Root />);

  expect(name).toBe('Evenlark');
  expect(await screen.findByText('Skip', {}, { timeout: 20_000 })).toBeOnTheScreen();
}, 180_000);
