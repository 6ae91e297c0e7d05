import type { SecureStorage } from '@/platform/types';

const KEY_PREFIX = 'tagdrop.secure.';

export const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
};
