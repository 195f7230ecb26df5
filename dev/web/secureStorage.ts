import type { SecureStorage } from '../../src/services/deviceServices';
import { SECURE_PREFIX } from './storageKeys';

export function openSecureStorage(scope: string): SecureStorage {
  const prefix = scope + SECURE_PREFIX;
  return {
    get: async key => localStorage.getItem(prefix + key),
    set: async (key, value) => localStorage.setItem(prefix + key, value),
    remove: async key => localStorage.removeItem(prefix + key),
  };
}
