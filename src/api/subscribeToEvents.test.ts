import { subscribeToEvents } from './subscribeToEvents';

/** Ignores `close` during the handshake, as React Native's WebSocket does on Android. */
class AndroidWebSocket {
  isOpen = false;

  completeHandshake() {
    this.isOpen = true;
    this.onopen?.();
  }

  close() {
    this.isOpen = false;
  }
}

function subscribe() {
  const sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    sockets.push(new AndroidWebSocket());
    return sockets.at(-1);
  });
  const listeners = { onOpen: jest.fn(), onChange: jest.fn(), onClose: jest.fn() };
  const access = { serverUrl: 'https://sync.example.com', token: 'token' };
  return { sockets, listeners, unsubscribe: subscribeToEvents(access, listeners) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('closes a socket whose handshake completes after unsubscribing', () => {
  const { sockets, listeners, unsubscribe } = subscribe();

  unsubscribe();
  sockets[0].completeHandshake();

  expect(sockets[0].isOpen).toBe(false);
  expect(listeners.onOpen).not.toHaveBeenCalled();
});

it('reconnects after the socket closes', () => {
  const { sockets } = subscribe();

  sockets[0].onclose();
  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribe();
  sockets[0].onclose();

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

it('ignores a malformed message', () => {
  const { sockets, listeners } = subscribe();

  ['{', '{"type":"other"}', '{"type":"tasks"}'].forEach((data) => sockets[0].onmessage({ data }));

  expect(listeners.onChange.mock.calls).toEqual([['tasks']]);
});
