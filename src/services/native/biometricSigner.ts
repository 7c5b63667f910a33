import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricSigner } from '../types';

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

// The phone's passcode is not accepted, because a thief may have watched it being typed.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: false });

// The library rejects after a lockout, and on Android after a new fingerprint invalidates the key.
export const biometricSigner: BiometricSigner = {
  async getBiometryType() {
    const { available, biometryType } = await biometrics.isSensorAvailable();
    return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
  },

  hasKey: async () => (await biometrics.biometricKeysExist()).keysExist,

  createKey: async () => (await biometrics.createKeys()).publicKey,

  async deleteKey() {
    await biometrics.deleteKeys();
  },

  signPayload: (payload, promptMessage) =>
    biometrics.createSignature({ payload, promptMessage }).then(
      ({ signature }) => signature ?? null,
      () => null
    ),

  verifyPresence: (promptMessage) =>
    biometrics.simplePrompt({ promptMessage }).then(
      ({ success }) => success,
      () => false
    ),
};
