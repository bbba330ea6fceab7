import {useState} from 'react';

import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useLoanOverview} from '../../hooks/useLoanOverview';
import {useOperations} from '../../hooks/useOperations';
import {
  hasParties,
  listDebts,
  listPairs,
  type Debt,
  type DebtPartyIds,
} from '../../utils/loanPairs';

/** Returns undefined for parties with no history, and until the overview has loaded. */
export type FindDebt = (ids: DebtPartyIds) => Debt | undefined;

/** Looks up debts, counting the entries that were unsent when the form opened. */
export function useFindDebt(): FindDebt {
  const operations = useOperations(useCurrentSpace().spaceId);
  // The form's own entry is pending while it saves, and must not count against itself.
  const [earlierIds] = useState(() => new Set(operations.map(({id}) => id)));
  const {currentData: overview} = useLoanOverview(earlierIds);
  const debts = listPairs(overview).flatMap(listDebts);
  return ids => debts.find(debt => hasParties(debt, ids));
}
