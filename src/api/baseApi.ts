import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

/** The generated client injects its endpoints here; `cacheTags.ts` tags them. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: ['Space'],
  // Cached results outlive invalidation (see `cacheMiddleware.ts`), so each use revalidates.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // The default holds back every refetch while any request, such as a photo upload, is in flight.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
