import {useMemo} from 'react';

import {useAppSelector} from '../store/hooks';
import type {QueuedOperation} from '../store/queue/types';

/** The space's operations that cached data may lack, oldest first. Refused ones count nowhere. */
export function useOperations(spaceId: string): QueuedOperation[] {
  const queue = useAppSelector(state => state.queue);
  return useMemo(
    () =>
      queue.filter(
        operation =>
          operation.spaceId === spaceId && operation.status !== 'refused',
      ),
    [queue, spaceId],
  );
}
