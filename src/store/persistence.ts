import {listStorableQueries} from './cachedQueries';
import type {AppStore, AppThunk} from './createStore';
import {listSettledIds} from './queue/pendingIds';
import {operationsRemoved} from './queue/queueSlice';
import {
  getCacheItem,
  getQueueItem,
  PREFERENCES_ITEM,
  SESSION_ITEM,
} from './storageItems';

const CACHE_WRITE_DELAY_MS = 300;

export function saveQueue(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {storage}) => {
    const {session, queue} = getState();
    if (session.credentials) {
      await storage.write(getQueueItem(session.credentials.userId), queue);
    }
  };
}

function saveSettings(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {storage}) => {
    const {preferences, session} = getState();
    const {credentials, isRestored, selectedSpaceId} = session;
    await Promise.all([
      isRestored && storage.write(PREFERENCES_ITEM, preferences),
      credentials &&
        storage.write(SESSION_ITEM, {
          userId: credentials.userId,
          selectedSpaceId,
        }),
    ]);
  };
}

/** An operation leaves the queue only after a stored cache includes it, or a restart would hide it. */
function saveCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {storage}) => {
    const state = getState();
    const {credentials} = state.session;
    if (!credentials) {
      return;
    }
    const settledIds = listSettledIds(state, Date.now());
    await storage.write(
      getCacheItem(credentials.userId),
      listStorableQueries(state),
    );
    if (settledIds.length > 0) {
      dispatch(operationsRemoved(settledIds));
    }
  };
}

/** Writes each part of the state when it changes. Returns the function that stops. */
export function startPersistence(store: AppStore): () => void {
  let previousState = store.getState();
  let cacheTimer: ReturnType<typeof setTimeout> | undefined;

  function save(thunk: AppThunk<Promise<void>>): void {
    // The next change writes the whole value again; `QueueSender` reports a failed Save.
    store.dispatch(thunk).catch(error => {
      console.warn('Writing to the device storage failed', error);
    });
  }

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const {api, preferences, queue, session} = previousState;
    previousState = state;
    if (state.queue !== queue) {
      save(saveQueue());
    }
    if (state.preferences !== preferences || state.session !== session) {
      save(saveSettings());
    }
    if (state.api.queries !== api.queries) {
      cacheTimer ??= setTimeout(() => {
        cacheTimer = undefined;
        save(saveCache());
      }, CACHE_WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(cacheTimer);
  };
}
