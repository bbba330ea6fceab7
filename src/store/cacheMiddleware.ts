import {
  isRejectedWithValue,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {QueryCacheKey} from '@reduxjs/toolkit/query';
import {isRequestError} from '../api/requestError';
import {api} from '../api/generated';
import {listRetainedQueries} from './cachedQueries';
import type {AppDispatch, RootState} from './createStore';
import {selectSpaces} from './selectors';

const {removeQueryResult} = api.internalActions;

function isRetained(state: RootState, cacheKey: QueryCacheKey): boolean {
  return listRetainedQueries(state).some(query => query.cacheKey === cacheKey);
}

function isNotFound(action: UnknownAction): boolean {
  return (
    isRejectedWithValue(action) &&
    !api.endpoints.listSpaces.matchRejected(action) &&
    isRequestError(action.payload) &&
    action.payload.status === 404
  );
}

/** The queries, other than the list of spaces, whose argument or result names `spaceId`. */
function listCacheKeysOfSpace(
  state: RootState,
  spaceId: string,
): QueryCacheKey[] {
  return Object.entries(state.api.queries)
    .filter(([, query]) => JSON.stringify(query).includes(spaceId))
    .map(([cacheKey]) => cacheKey as QueryCacheKey);
}

/**
 * RTK Query deletes an unused result when it expires or is invalidated. This
 * keeps recent ones for offline use, and deletes those of a space that the user has left.
 */
export const cacheMiddleware: Middleware = store => next => action => {
  const previousState: RootState = store.getState();
  if (
    removeQueryResult.match(action) &&
    isRetained(previousState, action.payload.queryCacheKey)
  ) {
    return action;
  }

  const result = next(action);

  if (api.endpoints.listSpaces.matchFulfilled(action)) {
    const state: RootState = store.getState();
    const spaceIds = new Set(selectSpaces(state).map(space => space.id));
    selectSpaces(previousState)
      .filter(space => !spaceIds.has(space.id))
      .flatMap(space => listCacheKeysOfSpace(state, space.id))
      .forEach(queryCacheKey => next(removeQueryResult({queryCacheKey})));
  } else if (isNotFound(action as UnknownAction)) {
    // A 404 means a missing record or a lost membership; the list of spaces tells which.
    (store.dispatch as AppDispatch)(
      api.util.prefetch('listSpaces', undefined, {force: true}),
    );
  }
  return result;
};
