import {useNavigation} from '@react-navigation/native';

import {
  useGetLoansQuery,
  type LoanPair,
  type PersonLoans,
} from '../../api/generated';
import {usePersonLoanPagesInfiniteQuery} from '../../api/pagedApi';
import type {PagedQuery} from '../../components/organisms/PagedList';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {
  getPairKey,
  getPartyIds,
  isLoanEntry,
  type Debt,
  type PairKey,
} from '../../utils/loanPairs';
import {toPartyFields} from '../DebtEditorScreen/debtForm';
import {mergeHistory, type HistoryItem} from './mappers';

interface PersonLoansState {
  query: PagedQuery;
  firstPage: PersonLoans | undefined;
  pair: LoanPair | undefined;
  history: HistoryItem[];
  openEditor: (route: 'LoanEditor' | 'RepaymentEditor', debt: Debt) => void;
}

export function usePersonLoansScreen({
  personId,
  otherPersonId,
}: PairKey): PersonLoansState {
  const navigation = useNavigation();
  const {spaceId} = useCurrentSpace();
  const query = usePersonLoanPagesInfiniteQuery({
    spaceId,
    personId,
    otherPersonId,
  });
  const {currentData: overview} = useGetLoansQuery(
    {spaceId},
    {refetchOnMountOrArgChange: false},
  );
  const pendingEntries = usePendingEntries().filter(isLoanEntry);
  const pages = query.currentData?.pages ?? [];
  // The overview's copy shows the balance at once, and offline without an earlier visit.
  const pair =
    pages[0]?.pair ??
    overview?.openPairs.find(candidate => {
      const key = getPairKey(candidate);
      return key.personId === personId && key.otherPersonId === otherPersonId;
    });

  return {
    query,
    pair,
    firstPage: pages[0],
    history: pair
      ? mergeHistory(
          pair,
          pendingEntries,
          pages.flatMap(page => page.history),
        )
      : [],
    openEditor: (route, debt) =>
      navigation.navigate(route, {prefill: toPartyFields(getPartyIds(debt))}),
  };
}
