import type {TokenStore} from '../../src/services/TokenStore';
import {TOKEN_STORAGE_KEY} from '../previewSettings';

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
