import {skipToken} from '@reduxjs/toolkit/query';

import {useGetClubCycleQuery, type ClubCycle} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useSavingsClub} from '../../hooks/useSavingsClub';

/** The latest cycle comes from the club's response, which is kept for offline use. */
export function useClubCycle(cycleId: string): QueryResult<ClubCycle> {
  const {spaceId} = useCurrentSpace();
  const clubQuery = useSavingsClub();
  const latestCycle = clubQuery.currentData?.cycle;
  const isLatest = latestCycle?.id === cycleId;
  const cycleQuery = useGetClubCycleQuery(
    isLatest ? skipToken : {spaceId, cycleId},
  );
  return isLatest ? {...clubQuery, currentData: latestCycle} : cycleQuery;
}
