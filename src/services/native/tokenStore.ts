import * as Keychain from 'react-native-keychain';
import type {KeyValueStorage} from '../KeyValueStorage';
import type {TokenStore} from '../TokenStore';

const KEYCHAIN_SERVICE = 'ph.kaha.app.session';
const HAS_SESSION_KEY = 'hasSession';

/**
 * An iOS keychain item survives uninstallation and `storage` does not, so a
 * marker there stops a new installation from resuming the previous session.
 */
export function createTokenStore(storage: KeyValueStorage): TokenStore {
  async function clearToken(): Promise<void> {
    await storage.removeItem(HAS_SESSION_KEY);
    await Keychain.resetGenericPassword({service: KEYCHAIN_SERVICE});
  }

  async function getToken(): Promise<string | null> {
    if ((await storage.getItem(HAS_SESSION_KEY)) === null) {
      await clearToken();
      return null;
    }
    const credentials = await Keychain.getGenericPassword({
      service: KEYCHAIN_SERVICE,
    });
    return credentials ? credentials.password : null;
  }

  async function setToken(token: string): Promise<void> {
    await Keychain.setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      // Background fetch reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(HAS_SESSION_KEY, 'true');
  }

  return {getToken, setToken, clearToken};
}
