import {
  api,
  type GetAccountHistoryApiArg,
  type GetAccountHistoryApiResponse,
  type ListActivityApiArg,
  type ListActivityApiResponse,
  type ListBillsApiArg,
  type ListBillsApiResponse,
  type GetPersonLoansApiArg,
  type GetPersonLoansApiResponse,
  type ListEntriesApiArg,
  type ListEntriesApiResponse,
  type ListNotificationsApiResponse,
  type ListPayHistoryApiArg,
  type ListPayHistoryApiResponse,
  type ListProfitSharesApiArg,
  type ListProfitSharesApiResponse,
} from './generated';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: ({nextCursor}: {nextCursor: Cursor}): Cursor => nextCursor,
};

/** Endless-scroll forms of the list endpoints, which the generator cannot declare. */
export const {
  useActivityPagesInfiniteQuery,
  useBillPagesInfiniteQuery,
  useEntryPagesInfiniteQuery,
  useAccountHistoryPagesInfiniteQuery,
  usePersonLoanPagesInfiniteQuery,
  useInboxPagesInfiniteQuery,
  usePayHistoryPagesInfiniteQuery,
  useProfitSharePagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    activityPages: build.infiniteQuery<
      ListActivityApiResponse,
      Omit<ListActivityApiArg, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {spaceId}, pageParam}) => ({
        url: `/spaces/${spaceId}/activity`,
        params: {cursor: pageParam},
      }),
    }),
    inboxPages: build.infiniteQuery<ListNotificationsApiResponse, void, Cursor>(
      {
        infiniteQueryOptions,
        query: ({pageParam}) => ({
          url: '/me/notifications',
          params: {cursor: pageParam},
        }),
      },
    ),
    billPages: build.infiniteQuery<
      ListBillsApiResponse,
      Pick<ListBillsApiArg, 'spaceId' | 'type' | 'isClosed'>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {spaceId, ...filters}, pageParam}) => ({
        url: `/spaces/${spaceId}/bills`,
        params: {...filters, cursor: pageParam},
      }),
    }),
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
    personLoanPages: build.infiniteQuery<
      GetPersonLoansApiResponse,
      Omit<GetPersonLoansApiArg, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {spaceId, personId, otherPersonId}, pageParam}) => ({
        url: `/spaces/${spaceId}/people/${personId}/loans`,
        params: {otherPersonId, cursor: pageParam},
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
    payHistoryPages: build.infiniteQuery<
      ListPayHistoryApiResponse,
      Omit<ListPayHistoryApiArg, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {spaceId}, pageParam}) => ({
        url: `/spaces/${spaceId}/pay-history`,
        params: {cursor: pageParam},
      }),
    }),
    profitSharePages: build.infiniteQuery<
      ListProfitSharesApiResponse,
      Omit<ListProfitSharesApiArg, 'cursor'>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({queryArg: {spaceId}, pageParam}) => ({
        url: `/spaces/${spaceId}/profit-shares`,
        params: {cursor: pageParam},
      }),
    }),
  }),
});
