import { getLocales, uses24HourClock } from 'react-native-localize';
import type { Weekday } from '../../models/time';
import type { DeviceLocale } from '../DeviceLocale';
import type { Spec as NativeDevice } from './specs/NativeDevice';

export function getDeviceLocale(nativeDevice: NativeDevice): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock: uses24HourClock(),
    firstWeekday: nativeDevice.getFirstWeekday() as Weekday,
  };
}
