import type { BiometricSigner } from '../../src/services';

const STORAGE_KEY = 'biometricKey';
const ALGORITHM = {
  name: 'RSASSA-PKCS1-v1_5',
  hash: 'SHA-256',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
};

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(String.fromCharCode(...new Uint8Array(buffer)));
}

/** Set `localStorage.biometrics` to "failing" or "unavailable" to simulate either state. */
function getSensorState(): string {
  return localStorage.getItem('biometrics') ?? 'working';
}

/**
 * Signs with a real RSA key, as a phone does, but shows no prompt. Remove `localStorage.biometricKey`
 * to invalidate the key, or raise `localStorage.biometricKeyVersion` to outdate it.
 */
export const browserBiometricSigner: BiometricSigner = {
  keyVersion: Number(localStorage.getItem('biometricKeyVersion') ?? 1),
  getBiometryType: async () =>
    getSensorState() === 'unavailable' ? null : 'faceId',
  deleteKey: async () => localStorage.removeItem(STORAGE_KEY),

  async createKey() {
    const { privateKey, publicKey } = await crypto.subtle.generateKey(
      ALGORITHM,
      true,
      ['sign']
    );
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(await crypto.subtle.exportKey('jwk', privateKey))
    );
    return encodeBase64(await crypto.subtle.exportKey('spki', publicKey));
  },

  async signPayload(payload) {
    const storedKey = localStorage.getItem(STORAGE_KEY);
    if (storedKey === null) {
      return { status: 'keyInvalidated' };
    }
    if (getSensorState() !== 'working') {
      return { status: 'notVerified' };
    }
    const privateKey = await crypto.subtle.importKey(
      'jwk',
      JSON.parse(storedKey),
      ALGORITHM,
      false,
      ['sign']
    );
    const signature = await crypto.subtle.sign(
      ALGORITHM,
      privateKey,
      new TextEncoder().encode(payload)
    );
    return { status: 'signed', signature: encodeBase64(signature) };
  },
};
