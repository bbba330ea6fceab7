import {useMemo} from 'react';

import {
  listOperationEntries,
  type ListedEntry,
} from '../store/queue/pendingEntries';
import {useCurrentPerson} from './useCurrentPerson';
import {useCurrentSpace} from './useCurrentSpace';
import {useOperations} from './useOperations';

/** The current space's unsent entries, newest first. Filter them, then call `mergePendingEntries`. */
export function usePendingEntries(): ListedEntry[] {
  const operations = useOperations(useCurrentSpace().spaceId);
  const author = useCurrentPerson();
  return useMemo(
    () =>
      listOperationEntries(operations, author).filter(entry => entry.isPending),
    [author, operations],
  );
}
