import {skipToken} from '@reduxjs/toolkit/query';

import {getProblem} from '../../api/errors';
import {useGetEntryQuery, type EntryDetail} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useRecentEntries} from '../../hooks/useRecentEntries';
import type {EntryParamList} from '../../navigation/entryScreens';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {usePendingPayments} from './usePendingPayments';

export interface DisplayedDetail extends EntryDetail {
  entry: ListedEntry;
}

export interface EntryDetailState {
  query: QueryResult<DisplayedDetail>;
  /** The entry was undone, or the user no longer has access to it. */
  isGone: boolean;
}

/** What a list row already knows, shown offline and until the server answers. */
function toPartialDetail(entry: ListedEntry): DisplayedDetail {
  return {
    entry,
    linkedEntries: [],
    edited: null,
    cancelled: null,
    reversed: null,
    permissions: {canEdit: false, canEditDueDate: false, canReverse: false},
  };
}

export function useEntryDetailScreen({
  entryId,
  summary,
}: EntryParamList['EntryDetail']): EntryDetailState {
  const {spaceId} = useCurrentSpace();
  const recentEntry = useRecentEntries().find(({id}) => id === entryId);
  const isPending = recentEntry?.isPending === true;
  const {currentData, error, isFetching, refetch} = useGetEntryQuery(
    isPending ? skipToken : {spaceId, entryId},
  );
  const listedEntry = recentEntry ?? (summary && {...summary, isPending});
  const detail = usePendingPayments(
    currentData ?? (listedEntry && toPartialDetail(listedEntry)),
  );
  return {
    isGone: !isPending && getProblem(error, 'not_found') !== undefined,
    query: {
      currentData: detail,
      error,
      isFetching,
      refetch: () => (isPending ? undefined : refetch()),
    },
  };
}
