import type { BiometricSigner } from '../../src/services';

interface ScriptedBiometricSigner extends BiometricSigner {
  /** Sets whether later prompts succeed. */
  setIsRecognized(isRecognized: boolean): void;
}

/** A phone with Face ID, whose key is kept in memory. */
export function createScriptedBiometricSigner(): ScriptedBiometricSigner {
  let hasKey = false;
  let isRecognized = true;
  return {
    getBiometryType: async () => 'faceId',
    hasKey: async () => hasKey,
    signPayload: async () => (hasKey && isRecognized ? 'signature' : null),
    verifyPresence: async () => isRecognized,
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
  };
}
