import notifee, { EventType, type Event, type EventDetail } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationResponse, Notifier } from '../../Notifier';
import { TASK_ACTIONS, toLocalNotification } from './notificationMapping';

type ResponseHandler = (response: NotificationResponse) => Promise<void>;

/** Registers Notifee's event handlers. Call it once, while the entry module is evaluated. */
export function observeResponses(): Notifier['setResponseHandler'] {
  let currentHandler: ResponseHandler | null = null;
  const handlerRequests: ((handler: ResponseHandler) => void)[] = [];
  const openedKeys = new Set<string>();

  async function deliverResponse(detail: EventDetail): Promise<void> {
    const notification = toLocalNotification(detail.notification);
    if (notification === null) {
      return;
    }
    const action = TASK_ACTIONS.find((id) => id === detail.pressAction?.id) ?? 'open';
    if (action === 'open') {
      // Android can report the launching tap both as an event and as the initial notification.
      const key = `${notification.id}@${notification.fireAt}`;
      if (openedKeys.has(key)) {
        return;
      }
      openedKeys.add(key);
    }
    const handler =
      currentHandler ??
      (await new Promise<ResponseHandler>((resolve) => handlerRequests.push(resolve)));
    await handler({ action, notification });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await deliverResponse(detail);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((detail) => detail && deliverResponse(detail));
  }

  return (handler) => {
    currentHandler = handler;
    handlerRequests.splice(0).forEach((resolve) => resolve(handler));
    return () => {
      if (currentHandler === handler) {
        currentHandler = null;
      }
    };
  };
}
