import { Platform } from 'react-native';
import {
  buildNativeError,
  hangForever,
  settlePromise,
} from '../../../dev/testing/native';
import { biometricsModule } from '../../../dev/testing/native/modules/biometrics';
import { biometricSigner } from './biometricSigner';

function signPayload() {
  return biometricSigner.signPayload('payload', 'Unlock');
}

beforeEach(() => biometricSigner.createKey());

test('a recognized user gets a signature', async () => {
  expect(await signPayload()).toEqual({
    status: 'signed',
    signature: 'signature',
  });
});

test("the phone's passcode cannot use the key", () => {
  expect(biometricsModule.createKeys).toHaveBeenCalledWith({
    allowDeviceCredentials: false,
  });
});

test("the released app's key is outdated only on iOS", () => {
  expect(biometricSigner.keyVersion > 1).toBe(Platform.OS === 'ios');
});

test('a cancelled prompt is not verified', async () => {
  biometricsModule.createSignature.mockResolvedValue({
    success: false,
    error: 'User cancellation',
  });

  expect(await signPayload()).toEqual({ status: 'notVerified' });
});

test('a lockout is not mistaken for an invalidated key', async () => {
  biometricsModule.createSignature.mockRejectedValue(
    buildNativeError(
      Platform.OS === 'ios' ? 'storage_error' : 'Too many attempts.'
    )
  );

  expect(await signPayload()).toEqual({ status: 'notVerified' });
});

test('an invalidated key is not mistaken for a cancellation', async () => {
  biometricsModule.createSignature.mockRejectedValue(
    buildNativeError('key_invalidated')
  );

  expect(await signPayload()).toEqual({ status: 'keyInvalidated' });
});

test('an unanswered prompt does not time out', async () => {
  biometricsModule.createSignature.mockImplementation(hangForever);

  await expect(settlePromise(signPayload(), 600_000)).rejects.toThrow(
    'pending'
  );
});

test('a phone with no enrolled biometrics has no biometry type', async () => {
  biometricsModule.isSensorAvailable.mockResolvedValue({ available: false });

  expect(await biometricSigner.getBiometryType()).toBeNull();
});

test('a failed key generation rejects', async () => {
  biometricsModule.createKeys.mockRejectedValue(
    buildNativeError('storage_error')
  );

  await expect(biometricSigner.createKey()).rejects.toThrow('storage_error');
});
