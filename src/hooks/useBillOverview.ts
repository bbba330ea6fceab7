import {useMemo} from 'react';

import {useGetBillOverviewQuery} from '../api/generated';
import type {QueryResult} from '../components/organisms/QueryState';
import {
  applyPendingToOverview,
  type PendingBillOverview,
} from '../store/queue/pendingBills';
import {useCurrentPerson} from './useCurrentPerson';
import {useCurrentSpace} from './useCurrentSpace';
import {useOperations} from './useOperations';

/** The current space's unpaid bills, receivables and customers, with pending entries applied. */
export function useBillOverview(): QueryResult<PendingBillOverview> {
  const {spaceId} = useCurrentSpace();
  const operations = useOperations(spaceId);
  const author = useCurrentPerson();
  // `OfflineDataLoader` keeps this query current.
  const {currentData, error, isFetching, refetch} = useGetBillOverviewQuery(
    {spaceId},
    {refetchOnMountOrArgChange: false},
  );
  const overview = useMemo(
    () =>
      currentData && applyPendingToOverview(currentData, operations, author),
    [author, currentData, operations],
  );
  return {currentData: overview, error, isFetching, refetch};
}
