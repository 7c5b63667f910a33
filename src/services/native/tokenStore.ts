import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../types';

// Other libraries also keep items in the app's keychain.
const SERVICE_PREFIX = 'curlew.';

export const tokenStore: TokenStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({
      service: SERVICE_PREFIX + key,
    });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Readable when iOS prewarms the app on a locked phone, and never restored to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  },

  async getAllKeys() {
    const services = await getAllGenericPasswordServices();
    return services
      .filter((service) => service.startsWith(SERVICE_PREFIX))
      .map((service) => service.slice(SERVICE_PREFIX.length));
  },
};
