import type {KeyValueStorage} from '../../src/services/KeyValueStorage';
import {APP_KEY_PREFIX} from '../previewSettings';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(APP_KEY_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(APP_KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(APP_KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(APP_KEY_PREFIX))
      .map(key => key.slice(APP_KEY_PREFIX.length)),
};
