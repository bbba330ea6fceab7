import {api, type User} from '../api/generated';
import {photoApi} from '../api/photoApi';
import type {AppThunk} from './createStore';
import {preferencesChanged} from './preferencesSlice';
import {deleteStoredPhotos} from './queue/storedPhotos';
import {sessionEnded, sessionStarted, type Credentials} from './sessionSlice';
import {
  getCacheItem,
  getQueueItem,
  PREFERENCES_ITEM,
  SESSION_ITEM,
} from './storageItems';

const SIGN_OUT_TIMEOUT_MS = 3_000;

type CacheEntries = Parameters<typeof api.util.upsertQueryEntries>[0];

export interface NewSession {
  token: string;
  user: User;
}

export interface SignOutOptions {
  /** Also deletes the unsent entries, for an account that no longer exists. */
  deletesQueue?: boolean;
}

/** Rejects if the queue cannot be read, because an empty queue would overwrite it. */
function startSession(
  credentials: Credentials,
  selectedSpaceId: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage}) => {
    const {userId} = credentials;
    const queue = await storage.read(getQueueItem(userId));
    const cache = await storage.read(getCacheItem(userId)).catch(() => null);
    dispatch(api.util.upsertQueryEntries((cache ?? []) as CacheEntries));
    dispatch(
      sessionStarted({credentials, selectedSpaceId, queue: queue ?? []}),
    );
  };
}

/** Loads the preferences and the last session. An unreadable session leads to Sign-in. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, storage}) => {
    try {
      dispatch(
        preferencesChanged((await storage.read(PREFERENCES_ITEM)) ?? {}),
      );
      // The iOS keychain survives uninstallation, so a token alone is not a session.
      const session = await storage.read(SESSION_ITEM);
      const token = await services.tokenStore.getToken();
      if (session && token) {
        const {userId, selectedSpaceId} = session;
        await dispatch(startSession({userId, token}, selectedSpaceId));
      } else {
        dispatch(sessionEnded());
      }
    } catch {
      dispatch(sessionEnded());
    }
  };
}

export function signIn({token, user}: NewSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, storage}) => {
    // In this order, an interruption never pairs the token with another user's id.
    await storage.remove(SESSION_ITEM);
    await services.tokenStore.setToken(token);
    await storage.write(SESSION_ITEM, {userId: user.id, selectedSpaceId: null});
    dispatch(
      api.util.upsertQueryEntries([
        {endpointName: 'getMe', arg: undefined, value: user},
      ]),
    );
    await dispatch(startSession({userId: user.id, token}, null));
  };
}

/** Revokes the token if the server answers in time, and ends the session either way. */
export function signOut({deletesQueue}: SignOutOptions = {}): AppThunk<
  Promise<void>
> {
  return async (dispatch, getState, {storage}) => {
    const {
      queue,
      session: {credentials},
    } = getState();
    if (!credentials) {
      return;
    }
    const request = dispatch(api.endpoints.signOut.initiate());
    const timer = setTimeout(request.abort, SIGN_OUT_TIMEOUT_MS);
    await request;
    clearTimeout(timer);
    dispatch(sessionEnded());
    if (deletesQueue) {
      await storage.remove(getQueueItem(credentials.userId));
      await dispatch(deleteStoredPhotos(queue));
    }
  };
}

/** Runs after a sign-out or a 401. Only the user's queue stays on the device. */
export function eraseSession(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services, storage}) => {
    dispatch(api.util.resetApiState());
    dispatch(photoApi.util.resetApiState());
    await Promise.all([
      services.tokenStore.clearToken(),
      storage.remove(SESSION_ITEM),
      storage.remove(getCacheItem(userId)),
    ]);
  };
}
