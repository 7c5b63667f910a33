import type { BiometricSigner } from '../../src/services';

interface ScriptedBiometricSigner extends BiometricSigner {
  hasKey(): boolean;
  /** Sets whether later prompts succeed. */
  setIsRecognized(isRecognized: boolean): void;
  /** Adds a face that later prompts recognize, which invalidates the key. */
  enrolNewFace(): void;
}

/** A phone with Face ID, whose key is kept in memory. */
export function createScriptedBiometricSigner(): ScriptedBiometricSigner {
  let hasKey = false;
  let isRecognized = true;
  return {
    keyVersion: 1,
    getBiometryType: async () => 'faceId',
    hasKey: () => hasKey,
    async signPayload() {
      if (!hasKey) {
        return { status: 'keyInvalidated' };
      }
      return isRecognized
        ? { status: 'signed', signature: 'signature' }
        : { status: 'notVerified' };
    },
    async createKey() {
      hasKey = true;
      return 'public-key';
    },
    async deleteKey() {
      hasKey = false;
    },
    setIsRecognized(newValue) {
      isRecognized = newValue;
    },
    enrolNewFace() {
      hasKey = false;
      isRecognized = true;
    },
  };
}
