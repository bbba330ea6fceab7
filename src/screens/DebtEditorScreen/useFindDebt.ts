import {useState} from 'react';

import {useGetLoansQuery} from '../../api/generated';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {
  hasParties,
  listDebts,
  type Debt,
  type DebtPartyIds,
} from '../../utils/loanPairs';
import {sumPendingChanges} from './mappers';

/** Returns undefined for parties with no history, and until the overview has loaded. */
export type FindDebt = (ids: DebtPartyIds) => Debt | undefined;

/** Looks up debts, counting the entries that were unsent when the form opened and still are. */
export function useFindDebt(): FindDebt {
  const {spaceId} = useCurrentSpace();
  const {currentData: overview} = useGetLoansQuery({spaceId});
  const pendingEntries = usePendingEntries();
  // The form's own entry is pending while it saves, and must not count against itself.
  const [earlierIds] = useState(
    () => new Set(pendingEntries.map(({id}) => id)),
  );
  const earlierEntries = pendingEntries.filter(({id}) => earlierIds.has(id));
  const debts = overview
    ? [...overview.openPairs, ...overview.settledPairs].flatMap(listDebts)
    : [];

  return ids => {
    const debt = debts.find(candidate => hasParties(candidate, ids));
    return (
      debt && {
        ...debt,
        outstandingCentavos: Math.max(
          0,
          debt.outstandingCentavos + sumPendingChanges(earlierEntries, ids),
        ),
      }
    );
  };
}
