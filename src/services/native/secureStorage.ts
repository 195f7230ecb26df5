import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';
import type { SecureStorage } from '../deviceServices';

const service = 'it.corsia.app';

export const secureStorage: SecureStorage = {
  async get(key) {
    try {
      return (await getItem(key, { service }))?.value ?? null;
    } catch (error) {
      // An item's keys never leave the phone, so a restored copy is as good as absent.
      if (isIntegrityViolationError(error) || isKeyInvalidatedError(error)) {
        return null;
      }
      throw error;
    }
  },
  async set(key, value) {
    // The library's default would ask for a face or a fingerprint at each read.
    await setItem(key, value, { service, accessControl: 'none' });
  },
  async remove(key) {
    await deleteItem(key, { service });
  },
};
