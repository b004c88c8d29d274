import { createContext, use } from 'react';
import type { DeviceAdapters } from '../device/DeviceAdapters';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = use(DeviceContext);
  if (device === null) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
}
