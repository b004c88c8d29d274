import type { DeviceAdapters } from '../DeviceAdapters';
import { createAuthenticator } from './createAuthenticator';
import { createBilling } from './createBilling';
import { createClock } from './createClock';
import { createFileAccess } from './createFileAccess';
import { createHaptics } from './createHaptics';
import { createHealth } from './createHealth';
import { createKeyValueStore } from './createKeyValueStore';
import { createLifecycle } from './createLifecycle';
import { createLinks } from './createLinks';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPlanModel } from './createPlanModel';
import { createSecretStore } from './createSecretStore';
import { createSharing } from './createSharing';
import { createSqlDriver } from './createSqlDriver';
import { createSystemReminders } from './createSystemReminders';
import { createWidgetStore } from './createWidgetStore';
import { getConfiguration } from './getConfiguration';
import { getDeviceLocale } from './getDeviceLocale';
import { createNotifier } from './notifier/createNotifier';
import { PhoneTimePicker } from './PhoneTimePicker';
import nativeBilling from './specs/NativeBillingIOS';
import nativeDevice from './specs/NativeDevice';
import nativeHealth from './specs/NativeHealthIOS';
import nativePlanModel from './specs/NativePlanModelIOS';
import nativeReminders from './specs/NativeRemindersIOS';
import nativeWidgets from './specs/NativeWidgets';

/**
 * Call it once, while the entry module is evaluated: it registers the handler of notification
 * actions, which also run without a rendered app.
 */
export function createPhoneAdapters(): DeviceAdapters {
  const billing = createBilling(nativeBilling);
  const keyValueStore = createKeyValueStore();
  const lifecycle = createLifecycle();
  const clock = createClock(nativeDevice, lifecycle);

  return {
    authenticator: createAuthenticator(nativeDevice),
    billing,
    clock,
    configuration: getConfiguration(nativeDevice),
    fileAccess: createFileAccess(nativeDevice),
    haptics: createHaptics(),
    health: createHealth(nativeHealth),
    keyValueStore,
    lifecycle,
    links: createLinks(nativeDevice),
    locale: getDeviceLocale(nativeDevice),
    networkMonitor: createNetworkMonitor(),
    notifier: createNotifier(clock, keyValueStore),
    planModel: createPlanModel(nativePlanModel),
    privacyCover: { setEnabled: (isEnabled) => nativeDevice.setPrivacyCoverEnabled(isEnabled) },
    secretStore: createSecretStore(),
    sharing: createSharing(),
    sqlDriver: createSqlDriver(),
    systemReminders: createSystemReminders(nativeReminders),
    TimePicker: PhoneTimePicker,
    widgetStore: createWidgetStore(nativeWidgets, billing),
  };
}
