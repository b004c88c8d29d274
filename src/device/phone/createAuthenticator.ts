import { z } from 'zod';
import type { DeviceAuthenticator } from '../DeviceAuthenticator';
import type { Spec as NativeDevice } from './specs/NativeDevice';

const resultSchema = z.enum(['success', 'cancelled', 'failed', 'unavailable']);

export function createAuthenticator(nativeDevice: NativeDevice): DeviceAuthenticator {
  return {
    isAvailable: () => nativeDevice.canAuthenticate(),
    authenticate: async (reason) => resultSchema.parse(await nativeDevice.authenticate(reason)),
  };
}
