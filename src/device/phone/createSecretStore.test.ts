import * as keychain from 'react-native-keychain';
import { createSecretStore } from './createSecretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('stores each secret as its own service, readable on a locked device', async () => {
  await createSecretStore().setSecret('token', 'value');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith('token', 'value', {
    service: 'app.evenlark.token',
    accessible: 'AccessibleAfterFirstUnlock',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain stores nothing', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(createSecretStore().setSecret('token', 'value')).rejects.toThrow('token');
});

test.each([
  [{ password: 'value' }, 'value'],
  [false, null],
])('maps the credentials %j', async (credentials, expectedSecret) => {
  keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await createSecretStore().getSecret('token')).toBe(expectedSecret);
  expect(keychain.getGenericPassword).toHaveBeenCalledWith({ service: 'app.evenlark.token' });
});

test('rejects a read error and keeps the secret', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  await expect(createSecretStore().getSecret('token')).rejects.toThrow('Decryption failed');
  expect(keychain.resetGenericPassword).not.toHaveBeenCalled();
});

test("removes only the app's own services", async () => {
  keychain.getAllGenericPasswordServices.mockResolvedValue(['app.evenlark.token', 'library']);

  await createSecretStore().removeAllSecrets();

  expect(keychain.resetGenericPassword.mock.calls).toEqual([[{ service: 'app.evenlark.token' }]]);
});
