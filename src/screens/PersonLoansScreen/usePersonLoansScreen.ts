import {useNavigation} from '@react-navigation/native';

import type {LoanItem, LoanPair, PersonLoans} from '../../api/generated';
import {usePersonLoanPagesInfiniteQuery} from '../../api/pagedApi';
import type {PagedQuery} from '../../components/organisms/PagedList';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useLoanOverview} from '../../hooks/useLoanOverview';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {
  findPair,
  getPartyIds,
  isLoanEntry,
  listPairs,
  type Debt,
  type PairKey,
} from '../../utils/loanPairs';
import {toPartyFields} from '../DebtEditorScreen/debtForm';
import {listOpenLoans, mergeHistory, type HistoryItem} from './mappers';

interface PersonLoansState {
  query: PagedQuery;
  firstPage: PersonLoans | undefined;
  pair: LoanPair | undefined;
  openLoans: LoanItem[];
  history: HistoryItem[];
  refresh: () => Promise<unknown>;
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
  const overviewQuery = useLoanOverview();
  const pendingEntries = usePendingEntries().filter(isLoanEntry);
  const pages = query.currentData?.pages ?? [];
  const firstPage = pages.at(0);
  // Only the overview counts unsent entries, and it is cached without an earlier visit.
  const pair =
    findPair(listPairs(overviewQuery.currentData), {
      lenderPersonId: otherPersonId ?? null,
      borrowerPersonId: personId,
    }) ?? firstPage?.pair;

  return {
    query,
    pair,
    firstPage,
    openLoans: pair && firstPage ? listOpenLoans(firstPage, pair) : [],
    refresh: () => Promise.all([query.refetch(), overviewQuery.refetch()]),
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
