import type { AppConfiguration } from '../AppConfiguration';
import type { Spec as NativeDevice } from './specs/NativeDevice';

export function getConfiguration(nativeDevice: NativeDevice): AppConfiguration {
  return {
    appVersion: nativeDevice.getAppVersion(),
    syncServerUrl: nativeDevice.getSyncServerUrl().trim() || null,
    allowsInsecureServer: false,
  };
}
