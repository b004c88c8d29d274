import type { AppConfiguration } from './AppConfiguration';
import type { AppLifecycle } from './AppLifecycle';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { DeviceLocale } from './DeviceLocale';
import type { FileAccess } from './FileAccess';
import type { Haptics } from './Haptics';
import type { Health } from './Health';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PlanModel } from './PlanModel';
import type { PrivacyCover } from './PrivacyCover';
import type { SecretStore } from './SecretStore';
import type { Sharing } from './Sharing';
import type { SqlDriver } from './SqlDriver';
import type { SystemReminders } from './SystemReminders';
import type { TimePicker } from './TimePicker';
import type { WidgetStore } from './WidgetStore';

/** Everything that the app needs from the device. Each entry point supplies one set. */
export interface DeviceAdapters {
  authenticator: DeviceAuthenticator;
  billing: Billing;
  clock: Clock;
  configuration: AppConfiguration;
  fileAccess: FileAccess;
  haptics: Haptics;
  health: Health;
  keyValueStore: KeyValueStore;
  lifecycle: AppLifecycle;
  links: Links;
  locale: DeviceLocale;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  planModel: PlanModel;
  privacyCover: PrivacyCover;
  secretStore: SecretStore;
  sharing: Sharing;
  sqlDriver: SqlDriver;
  systemReminders: SystemReminders;
  TimePicker: TimePicker;
  widgetStore: WidgetStore;
}
