import {useMemo} from 'react';

import {useGetLoansQuery, type LoanOverview} from '../api/generated';
import type {QueryResult} from '../components/organisms/QueryState';
import {applyPendingToLoans} from '../store/queue/pendingLoans';
import {useCurrentSpace} from './useCurrentSpace';
import {useOperations} from './useOperations';

/** The current space's debts with its unsent entries; with `operationIds`, only those. */
export function useLoanOverview(
  operationIds?: ReadonlySet<string>,
): QueryResult<LoanOverview> {
  const {space, spaceId} = useCurrentSpace();
  const query = useGetLoansQuery({spaceId});
  const operations = useOperations(spaceId);
  const overview = query.currentData;
  const currentData = useMemo(
    () =>
      overview &&
      applyPendingToLoans(
        overview,
        operations.filter(({id}) => operationIds?.has(id) ?? true),
        space,
      ),
    [operationIds, operations, overview, space],
  );
  return {...query, currentData};
}
