import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricSigner, SignatureResult } from '../types';

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

// The phone's passcode is not accepted, because a thief may have watched it being typed.
const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** The library also rejects after failed attempts and a lockout. Its patch adds `key_invalidated`. */
function readSignatureError(error: { code?: string }): SignatureResult {
  return {
    status: error.code === 'key_invalidated' ? 'keyInvalidated' : 'notVerified',
  };
}

export const biometricSigner: BiometricSigner = {
  // On iOS, version 1 had the access control `BiometryAny`, which accepts a newly enrolled face.
  keyVersion: Platform.OS === 'ios' ? 2 : 1,

  async getBiometryType() {
    const { available, biometryType } = await biometrics.isSensorAvailable();
    return available && biometryType ? BIOMETRY_TYPES[biometryType] : null;
  },

  createKey: async () => (await biometrics.createKeys()).publicKey,

  async deleteKey() {
    await biometrics.deleteKeys();
  },

  signPayload: (payload, promptMessage) =>
    biometrics
      .createSignature({ payload, promptMessage })
      .then(
        ({ signature }): SignatureResult =>
          signature
            ? { status: 'signed', signature }
            : { status: 'notVerified' },
        readSignatureError
      ),
};
