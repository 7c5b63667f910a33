import { Platform } from 'react-native';
import { buildNativeError, stubNativeModule } from '../stubs';

interface SignatureResponse {
  success: boolean;
  signature?: string;
  error?: string;
}

export const biometricsModule = stubNativeModule(
  'ReactNativeBiometrics',
  () => {
    let hasKey = false;
    return {
      isSensorAvailable: async (): Promise<object> => ({
        available: true,
        biometryType: Platform.OS === 'ios' ? 'FaceID' : 'Biometrics',
      }),
      async createKeys() {
        hasKey = true;
        return { publicKey: 'public-key' };
      },
      async deleteKeys() {
        const keysDeleted = hasKey;
        hasKey = false;
        return { keysDeleted };
      },
      async createSignature(): Promise<SignatureResponse> {
        if (!hasKey) {
          throw buildNativeError('key_invalidated');
        }
        return { success: true, signature: 'signature' };
      },
    };
  }
);
