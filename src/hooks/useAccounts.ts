import {useMemo} from 'react';

import {useGetHomeQuery, type Account} from '../api/generated';
import {applyPendingToAccounts} from '../store/queue/pendingBalances';
import {useOperations} from './useOperations';

export interface Accounts {
  /** The accounts that are not archived. */
  accounts: Account[];
  allAccounts: Account[];
  /** `allAccounts`, or undefined before the first load, as `QueryState` expects. */
  currentData: Account[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Balances with pending entries. They come from Home's response, so the two always agree. */
export function useAccounts(spaceId: string): Accounts {
  const {
    currentData: home,
    error,
    isFetching,
    refetch,
  } = useGetHomeQuery({spaceId});
  const operations = useOperations(spaceId);
  const lists = useMemo(() => {
    const currentData = home && applyPendingToAccounts(home, operations);
    const allAccounts = currentData ?? [];
    const accounts = allAccounts.filter(account => !account.isArchived);
    return {accounts, allAccounts, currentData};
  }, [home, operations]);
  return {...lists, error, isFetching, refetch};
}
