import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitConnection(isConnected) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
}

test('turns the reachability probe off', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('counts an unknown connection as online', () => {
  const monitor = createNetworkMonitor();

  emitConnection(null);

  expect(monitor.isOnline()).toBe(true);
});

test('notifies only when the connection changes', () => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
