import {useGetHomeQuery} from '../api/generated';
import {
  mergePendingEntries,
  type ListedEntry,
} from '../store/queue/pendingEntries';
import {useCurrentSpace} from './useCurrentSpace';
import {usePendingEntries} from './usePendingEntries';

/** The current space's pending and latest entries, newest first. They are available offline. */
export function useRecentEntries(): ListedEntry[] {
  const {currentData: home} = useGetHomeQuery(
    {spaceId: useCurrentSpace().spaceId},
    {refetchOnMountOrArgChange: false},
  );
  return mergePendingEntries(usePendingEntries(), home?.latestEntries ?? []);
}
