import { attempt } from 'lodash-es';
import { z } from 'zod';
import type { Unsubscribe } from '../device/Unsubscribe';
import { getBackoffDelay } from '../models/backoff';
import { SYNC_TYPES, type SyncType } from '../models/record';
import type { ServerAccess } from './createSyncClient';
import type { components } from './schema.gen';

const changeEventSchema: z.ZodType<components['schemas']['ChangeEvent']> = z.object({
  type: z.enum(SYNC_TYPES),
});

export interface EventListeners {
  onOpen(): void;
  onChange(type: SyncType): void;
  /** Also called after each failed attempt to connect. */
  onClose(): void;
}

/** Keeps a WebSocket to the server open, and reconnects with backoff. */
export function subscribeToEvents(
  { serverUrl, token }: Required<ServerAccess>,
  listeners: EventListeners,
): Unsubscribe {
  const url = `${serverUrl.replace(/^http/, 'ws')}/events`;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket = openSocket();

  function openSocket(): WebSocket {
    const newSocket = new WebSocket(url, ['evenlark.v1', `bearer.${token}`]);
    newSocket.onopen = () => {
      failureCount = 0;
      listeners.onOpen();
    };
    newSocket.onmessage = (message) => {
      const event = changeEventSchema.safeParse(
        attempt((): unknown => JSON.parse(String(message.data))),
      );
      if (event.success) {
        listeners.onChange(event.data.type);
      }
    };
    // A close event follows every error.
    newSocket.onerror = () => undefined;
    newSocket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(() => (socket = openSocket()), getBackoffDelay(failureCount));
      listeners.onClose();
    };
    return newSocket;
  }

  return () => {
    clearTimeout(reconnectTimer);
    // React Native on Android ignores `close` until the handshake has completed.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
