import type {KeyValueStorage} from '../services/KeyValueStorage';

// Stored on the device, because the system may end the app while the user reads their sign-in code.
const STORAGE_KEY = 'pendingInviteToken';

export function savePendingInvite(
  storage: KeyValueStorage,
  token: string,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, token);
}

/** Returns the saved token once. An unreadable token is none: the user can open the link again. */
export async function takePendingInvite(
  storage: KeyValueStorage,
): Promise<string | null> {
  try {
    const token = await storage.getItem(STORAGE_KEY);
    await storage.removeItem(STORAGE_KEY);
    return token;
  } catch {
    return null;
  }
}
