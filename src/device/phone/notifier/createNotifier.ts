import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings as NotifeeSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { TimeZone } from '../../../models/time';
import type { KeyValueStore } from '../../KeyValueStore';
import type { NotificationLabels, Notifier } from '../../Notifier';
import type { PermissionStatus } from '../../Permission';
import {
  TASK_ACTIONS,
  toLocalNotification,
  toNotifeeNotification,
  toPendingNotification,
} from './notificationMapping';
import { observeResponses } from './observeResponses';

const MAX_IOS_PENDING_COUNT = 64;
const MAX_ANDROID_PENDING_COUNT = 50;
const FIRST_API_LEVEL_WITH_PERMISSION = 33;
const PERMISSION_REQUESTED_KEY = 'notifier.permissionRequested';

function allowsExactAlarms(settings: NotifeeSettings): boolean {
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createNotifier(zone: TimeZone, keyValueStore: KeyValueStore): Notifier {
  let configuredLabels: NotificationLabels | null = null;

  async function getPermission(settings: NotifeeSettings): Promise<PermissionStatus> {
    if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'notDetermined';
    }
    if (settings.authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android reports a permission that was never requested as denied.
    const canPrompt =
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION &&
      (await keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return canPrompt ? 'notDetermined' : 'denied';
  }

  return {
    maxPendingCount: Platform.OS === 'ios' ? MAX_IOS_PENDING_COUNT : MAX_ANDROID_PENDING_COUNT,
    setResponseHandler: observeResponses(),

    // Notifee ignores channels on iOS and categories on Android.
    async configure(labels) {
      configuredLabels = labels;
      await notifee.createChannels(
        Object.entries(labels.categoryNames).map(([id, name]) => ({
          id,
          name,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        })),
      );
      await notifee.setNotificationCategories([
        { id: 'task', actions: TASK_ACTIONS.map((id) => ({ id, title: labels.actionTitles[id] })) },
        { id: 'checkIn' },
      ]);
    },

    async getSettings() {
      const settings = await notifee.getNotificationSettings();
      return {
        permission: await getPermission(settings),
        allowsExactAlarms: allowsExactAlarms(settings),
      };
    },

    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission(settings);
    },

    openNotificationSettings: () =>
      Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async schedule(notification) {
      if (configuredLabels === null) {
        throw new Error('Notifier.configure must be called before Notifier.schedule');
      }
      // Notifee silently skips an exact alarm that Android does not permit.
      const alarmType = allowsExactAlarms(await notifee.getNotificationSettings())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification, configuredLabels, zone),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.fireAt,
          alarmManager: { type: alarmType },
        },
      );
    },

    async listPending() {
      const pending = await notifee.getTriggerNotifications();
      return pending.flatMap(({ notification }) => toPendingNotification(notification, zone) ?? []);
    },

    async listDisplayed() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => toLocalNotification(notification) ?? []);
    },

    async cancel(ids) {
      if (ids.length > 0) {
        await notifee.cancelAllNotifications(ids);
      }
    },
  };
}
