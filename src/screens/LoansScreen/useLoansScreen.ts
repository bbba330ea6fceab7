import {useNavigation} from '@react-navigation/native';

import type {LoanOverview} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useLoanOverview} from '../../hooks/useLoanOverview';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {useSpaces} from '../../hooks/useSpaces';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {isLoanEntry} from '../../utils/loanPairs';
import {mapOverview, type LoansViewModel, type PairRowModel} from './mappers';

interface LoansScreenState {
  query: QueryResult<LoanOverview>;
  pendingEntries: ListedEntry[];
  buildViewModel: (overview: LoanOverview) => LoansViewModel;
  openPair: (row: PairRowModel) => void;
  openEntry: (entry: ListedEntry) => void;
  /** Undefined for a role that cannot add. */
  openLoanEditor?: () => void;
}

export function useLoansScreen(): LoansScreenState {
  const navigation = useNavigation();
  const {space, canAdd, today} = useCurrentSpace();
  const {spaces, selectSpace} = useSpaces();
  return {
    query: useLoanOverview(),
    pendingEntries: usePendingEntries().filter(isLoanEntry),
    buildViewModel: overview => mapOverview(overview, space, spaces, today),
    openPair: ({groupId, pairKey}) =>
      groupId
        ? selectSpace(groupId)
        : navigation.navigate('PersonLoans', pairKey),
    openEntry: entry =>
      navigation.navigate('EntryDetail', {entryId: entry.id, summary: entry}),
    openLoanEditor: canAdd
      ? () => navigation.navigate('LoanEditor')
      : undefined,
  };
}
