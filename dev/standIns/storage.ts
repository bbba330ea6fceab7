import type {KeyValueStorage} from '../../src/services/KeyValueStorage';

// The prefix keeps the app's keys apart from those of the other stand-ins.
const KEY_PREFIX = 'app.';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};
