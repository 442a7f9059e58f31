import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../storage';

// Each key is one keychain service. The prefix separates ours from those of libraries.
const SERVICE_PREFIX = 'app.watchpost.';

export const keychain: Keychain = {
  async getAllKeys() {
    const services = await getAllGenericPasswordServices();
    return services
      .filter((service) => service.startsWith(SERVICE_PREFIX))
      .map((service) => service.slice(SERVICE_PREFIX.length));
  },

  async getItem(key) {
    const item = await getGenericPassword({ service: SERVICE_PREFIX + key });
    return item ? item.password : null;
  },

  async removeItem(key) {
    await resetGenericPassword({ service: SERVICE_PREFIX + key });
  },

  async setItem(key, value) {
    // Both options keep the item readable while the phone is locked.
    const result = await setGenericPassword(key, value, {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      service: SERVICE_PREFIX + key,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key '${key}'.`);
    }
  },
};
