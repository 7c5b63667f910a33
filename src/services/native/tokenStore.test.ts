import { buildNativeError } from '../../../dev/testing/native';
import { keychainModule } from '../../../dev/testing/native/modules/keychain';
import { tokenStore } from './tokenStore';

test('a stored item is read back', async () => {
  await tokenStore.setItem('tokens', 'secret');

  expect(await tokenStore.getItem('tokens')).toBe('secret');
});

test('a removed item reads as null', async () => {
  await tokenStore.setItem('tokens', 'secret');

  await tokenStore.removeItem('tokens');

  expect(await tokenStore.getItem('tokens')).toBeNull();
});

test("the keys leave out other libraries' items", async () => {
  await keychainModule.setGenericPasswordForOptions(
    { service: 'other' },
    'a',
    'b'
  );
  await tokenStore.setItem('tokens', 'secret');

  expect(await tokenStore.getAllKeys()).toEqual(['tokens']);
});

test('an item stays on this phone, and is read without a prompt', async () => {
  await tokenStore.setItem('tokens', 'secret');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a failed read rejects, so that it is not taken for a sign-out', async () => {
  const error = buildNativeError('E_CRYPTO_FAILED');
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(tokenStore.getItem('tokens')).rejects.toBe(error);
});

test('a failed write rejects', async () => {
  const error = buildNativeError('E_KEYSTORE_ACCESS_ERROR');
  keychainModule.setGenericPasswordForOptions.mockRejectedValue(error);

  await expect(tokenStore.setItem('tokens', 'secret')).rejects.toBe(error);
});
