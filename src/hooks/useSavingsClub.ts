import {useMemo} from 'react';

import {useGetSavingsClubQuery, type SavingsClub} from '../api/generated';
import type {QueryResult} from '../components/organisms/QueryState';
import {applyPendingToClub} from '../utils/clubRounds';
import {useCurrentSpace} from './useCurrentSpace';
import {useOperations} from './useOperations';

/** The current space's savings club, with the contributions and payouts that are still unsent. */
export function useSavingsClub(): QueryResult<SavingsClub> {
  const {spaceId} = useCurrentSpace();
  const operations = useOperations(spaceId);
  const {
    currentData: club,
    error,
    isFetching,
    refetch,
  } = useGetSavingsClubQuery({spaceId});
  const currentData = useMemo(
    () => club && applyPendingToClub(club, operations),
    [club, operations],
  );
  return {currentData, error, isFetching, refetch};
}
