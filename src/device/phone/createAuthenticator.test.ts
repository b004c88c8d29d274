import { createNativeStub } from '../../../test/phone/createNativeStub';
import { createAuthenticator } from './createAuthenticator';

test('shows the reason and returns the native result', async () => {
  const nativeDevice = createNativeStub({ authenticate: async () => 'cancelled' });

  expect(await createAuthenticator(nativeDevice).authenticate('Unlock')).toBe('cancelled');
  expect(nativeDevice.authenticate).toHaveBeenCalledWith('Unlock');
});

test('rejects a native result that the interface does not define', async () => {
  const authenticator = createAuthenticator(createNativeStub({ authenticate: async () => 'ok' }));

  await expect(authenticator.authenticate('Unlock')).rejects.toThrow();
});

test('is unavailable on a device without a passcode', async () => {
  const nativeDevice = createNativeStub({ canAuthenticate: async () => false });

  expect(await createAuthenticator(nativeDevice).isAvailable()).toBe(false);
});
