import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';
import {addCacheTags} from '../api/cacheTags';
import {photoApi} from '../api/photoApi';
import type {Services} from '../services/Services';
import {cacheMiddleware} from './cacheMiddleware';
import {connectivitySlice} from './connectivitySlice';
import {JsonStorage} from './JsonStorage';
import {preferencesSlice} from './preferencesSlice';
import {operationsRemoved, queueSlice} from './queue/queueSlice';
import {deleteStoredPhotos} from './queue/storedPhotos';
import {eraseSession} from './session';
import {sessionEnded, sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(
  baseApi,
  photoApi,
  connectivitySlice,
  preferencesSlice,
  queueSlice,
  sessionSlice,
);

export interface ThunkExtra {
  services: Pick<Services, 'apiUrl' | 'photoStore' | 'tokenStore'>;
  storage: JsonStorage;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export function createStore(
  services: Pick<Services, 'apiUrl' | 'photoStore' | 'storage' | 'tokenStore'>,
): AppStore {
  addCacheTags();
  const extra: ThunkExtra = {
    services,
    storage: new JsonStorage(services.storage),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: sessionEnded,
    effect: async (_action, {dispatch, getOriginalState}) => {
      const {credentials} = getOriginalState().session;
      if (credentials) {
        await dispatch(eraseSession(credentials.userId));
      }
    },
  });
  listeners.startListening({
    actionCreator: operationsRemoved,
    effect: async ({payload: ids}, {dispatch, getOriginalState}) => {
      const {queue} = getOriginalState();
      await dispatch(
        deleteStoredPhotos(queue.filter(({id}) => ids.includes(id))),
      );
    },
  });

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks traverse the whole cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(cacheMiddleware, baseApi.middleware, photoApi.middleware),
  });
}
