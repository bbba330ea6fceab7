import type {QueryCacheKey} from '@reduxjs/toolkit/query';
import type {RootState} from './createStore';

const MAX_RETAINED_QUERY_COUNT = 150;
// Three UTF-8 bytes for each character stay below the storage's limit of 2 MB.
const MAX_STORED_CHARACTER_COUNT = 600_000;

/** Recording an entry offline needs these, so they are evicted last. */
const ESSENTIAL_ENDPOINTS = new Set([
  'getMe',
  'listSpaces',
  'getHome',
  'getBillOverview',
  'getLoans',
  'getSavingsClub',
  'listSuggestions',
  'listCategories',
  'listPeople',
]);

export interface CachedQuery {
  endpointName: string;
  arg?: unknown;
  value: unknown;
}

interface RetainedQuery extends CachedQuery {
  cacheKey: QueryCacheKey;
  fetchedAtMs: number;
}

/** The app keeps the current space's results of these endpoints up to date, whichever screen is open. */
export function isEssentialEndpoint(endpointName = ''): boolean {
  return ESSENTIAL_ENDPOINTS.has(endpointName);
}

function getPriority({endpointName}: CachedQuery): number {
  return isEssentialEndpoint(endpointName) ? 1 : 0;
}

/** The results that stay in memory while no screen uses them, most important first. */
export function listRetainedQueries(state: RootState): RetainedQuery[] {
  return Object.entries(state.api.queries)
    .flatMap(([cacheKey, query]) =>
      query?.endpointName && query.data
        ? {
            cacheKey: cacheKey as QueryCacheKey,
            endpointName: query.endpointName,
            arg: query.originalArgs,
            value: query.data,
            fetchedAtMs: query.fulfilledTimeStamp ?? 0,
          }
        : [],
    )
    .sort(
      (a, b) =>
        getPriority(b) - getPriority(a) || b.fetchedAtMs - a.fetchedAtMs,
    )
    .slice(0, MAX_RETAINED_QUERY_COUNT);
}

/** The retained results that fit in the device's storage. */
export function listStorableQueries(state: RootState): CachedQuery[] {
  const storableQueries: CachedQuery[] = [];
  let characterCount = 0;
  for (const {endpointName, arg, value} of listRetainedQueries(state)) {
    const query = {endpointName, arg, value};
    const {length} = JSON.stringify(query);
    if (characterCount + length <= MAX_STORED_CHARACTER_COUNT) {
      storableQueries.push(query);
      characterCount += length;
    }
  }
  return storableQueries;
}
