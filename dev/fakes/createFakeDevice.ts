import type { AppConfiguration } from '../../src/device/AppConfiguration';
import type { DeviceAdapters } from '../../src/device/DeviceAdapters';
import type { DeviceLocale } from '../../src/device/DeviceLocale';
import type { SqlDriver } from '../../src/device/SqlDriver';
import type { TimePicker } from '../../src/device/TimePicker';
import type { Unsubscribe } from '../../src/device/Unsubscribe';
import { createFakeAuthenticator, type FakeAuthenticator } from './createFakeAuthenticator';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock, type FakeClockOptions } from './createFakeClock';
import {
  createFakeFileAccess,
  type FakeFileAccess,
  type FileDialogs,
} from './createFakeFileAccess';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeHealth, type FakeHealth } from './createFakeHealth';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakePlanModel, type FakePlanModel } from './createFakePlanModel';
import { createFakePrivacyCover, type FakePrivacyCover } from './createFakePrivacyCover';
import { createFakeSecretStore, type FakeSecretStore } from './createFakeSecretStore';
import { createFakeSharing, type FakeSharing } from './createFakeSharing';
import { createFakeSystemReminders, type FakeSystemReminders } from './createFakeSystemReminders';
import { createFakeWidgetStore, type FakeWidgetStore } from './createFakeWidgetStore';
import { createFaultySqlDriver, type FaultySqlDriver } from './createFaultySqlDriver';
import { createFakeContext, type FakeStorage } from './FakeContext';

export interface FakeDevice extends DeviceAdapters {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  clock: FakeClock;
  fileAccess: FakeFileAccess;
  haptics: FakeHaptics;
  health: FakeHealth;
  keyValueStore: FakeKeyValueStore;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  planModel: FakePlanModel;
  privacyCover: FakePrivacyCover;
  secretStore: FakeSecretStore;
  sharing: FakeSharing;
  systemReminders: FakeSystemReminders;
  widgetStore: FakeWidgetStore;
  sqlDriver: FaultySqlDriver;
  /** Pass it to another `createFakeDevice` to restart the app. */
  storage: FakeStorage;
  /** Calls `listener` after the state of any fake changes. */
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface FakeDeviceOptions extends FakeClockOptions {
  sqlDriver: SqlDriver;
  storage?: FakeStorage;
  configuration?: Partial<AppConfiguration>;
  locale?: Partial<DeviceLocale>;
  /** Defaults to a component that renders nothing. */
  TimePicker?: TimePicker;
  fileDialogs?: FileDialogs;
  initialUrl?: string | null;
  maxPendingCount?: number;
  slowResponseMs?: number;
}

const DEFAULT_CONFIGURATION: AppConfiguration = {
  appVersion: '1.0.0',
  syncServerUrl: null,
  allowsInsecureServer: true,
};

const DEFAULT_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
};

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const context = createFakeContext(options);
  const clock = createFakeClock(context, options);
  const lifecycle = createFakeLifecycle(context);
  return {
    authenticator: createFakeAuthenticator(context, lifecycle),
    billing: createFakeBilling(context, clock),
    clock,
    fileAccess: createFakeFileAccess(context, options.fileDialogs),
    haptics: createFakeHaptics(context),
    health: createFakeHealth(context),
    keyValueStore: createFakeKeyValueStore(context),
    lifecycle,
    links: createFakeLinks(options.initialUrl),
    networkMonitor: createFakeNetworkMonitor(context),
    notifier: createFakeNotifier(context, clock, options.maxPendingCount),
    planModel: createFakePlanModel(context),
    privacyCover: createFakePrivacyCover(context),
    secretStore: createFakeSecretStore(context),
    sharing: createFakeSharing(context),
    systemReminders: createFakeSystemReminders(context),
    widgetStore: createFakeWidgetStore(context),
    sqlDriver: createFaultySqlDriver(context, options.sqlDriver),
    configuration: { ...DEFAULT_CONFIGURATION, ...options.configuration },
    locale: { ...DEFAULT_LOCALE, ...options.locale },
    TimePicker: options.TimePicker ?? (() => null),
    storage: context.storage,
    subscribeToChanges: context.changes.subscribe,
  };
}
