import {
  api,
  type GetAccountHistoryApiArg,
  type GetAccountHistoryApiResponse,
  type ListEntriesApiArg,
  type ListEntriesApiResponse,
} from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: ({nextCursor}: {nextCursor: Cursor}): Cursor => nextCursor,
};

/** Endless-scroll forms of the list endpoints, which the generator cannot declare. */
export const {useEntryPagesInfiniteQuery, useAccountHistoryPagesInfiniteQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      entryPages: build.infiniteQuery<
        ListEntriesApiResponse,
        Omit<ListEntriesApiArg, 'cursor'>,
        Cursor
      >({
        infiniteQueryOptions,
        query: ({queryArg: {spaceId, ...filters}, pageParam}) => ({
          url: `/spaces/${spaceId}/entries`,
          params: {...filters, cursor: pageParam},
        }),
      }),
      accountHistoryPages: build.infiniteQuery<
        GetAccountHistoryApiResponse,
        Omit<GetAccountHistoryApiArg, 'cursor'>,
        Cursor
      >({
        infiniteQueryOptions,
        query: ({queryArg: {spaceId, accountId}, pageParam}) => ({
          url: `/spaces/${spaceId}/accounts/${accountId}/history`,
          params: {cursor: pageParam},
        }),
      }),
    }),
  });
