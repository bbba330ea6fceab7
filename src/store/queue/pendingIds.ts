import {isEssentialEndpoint} from '../cachedQueries';
import type {RootState} from '../createStore';
import type {QueuedOperation} from './types';

/** The server's limit for the `pendingIds` parameter. */
const MAX_PENDING_ID_COUNT = 100;
/** Longer than the wait for the first answer plus the Undo snackbar. */
const UNDO_RETENTION_MS = 30_000;
/** A result that no screen uses is never refetched, and would keep every later operation in the queue. */
const UNUSED_RESULT_RETENTION_MS = 3_600_000;

/** A read whose figures pending operations adjust. */
export interface PendingAwareResult {
  /** The operations that the figures already count. */
  includedPendingIds: string[];
}

/**
 * Calls `read` until its result tells, for every operation that the server may
 * have received, whether the figures count it. An operation that is sent while
 * `read` is in flight leaves that open, so the read repeats.
 */
export async function readWithPendingIds(
  getQueue: () => QueuedOperation[],
  read: (pendingIds: string | undefined) => Promise<PendingAwareResult>,
): Promise<PendingAwareResult> {
  for (;;) {
    const queue = getQueue();
    const acknowledged = queue.filter(({status}) => status === 'acknowledged');
    const askedIds = queue
      .filter(({status}) => status === 'queued')
      .sort((a, b) => Number(b.isAttempted) - Number(a.isAttempted))
      .slice(0, MAX_PENDING_ID_COUNT)
      .map(({id}) => id);

    const result = await read(askedIds.join(',') || undefined);

    // Any change to an operation replaces its object, so `includes` detects an Undo.
    const isConclusive = getQueue().every(
      operation =>
        !operation.isAttempted ||
        operation.status === 'refused' ||
        askedIds.includes(operation.id) ||
        acknowledged.includes(operation),
    );
    if (isConclusive) {
      const postedIds = acknowledged
        .filter(({isUndone}) => !isUndone)
        .map(({id}) => id);
      return {
        ...result,
        includedPendingIds: [...result.includedPendingIds, ...postedIds],
      };
    }
  }
}

/** How often to add the operation to the figures of `result`: -1 takes an undone one out. */
export function getMultiplier(
  {id, isUndone, status}: QueuedOperation,
  result: PendingAwareResult,
): number {
  return status === 'refused'
    ? 0
    : Number(!isUndone) - Number(result.includedPendingIds.includes(id));
}

function isPendingAware(data: unknown): data is PendingAwareResult {
  return (
    typeof data === 'object' && data !== null && 'includedPendingIds' in data
  );
}

/** The acknowledged operations that every cached figure reflects and that can no longer be undone. */
export function listSettledIds(state: RootState, nowMs: number): string[] {
  const queries = Object.entries(state.api.queries);

  function isReflected(operation: QueuedOperation): boolean {
    const isRecent =
      nowMs - operation.submittedAtMs <= UNUSED_RESULT_RETENTION_MS;
    return queries
      .filter(([cacheKey]) => cacheKey.includes(operation.spaceId))
      .filter(
        ([, query]) =>
          isRecent ||
          query?.status === 'pending' ||
          isEssentialEndpoint(query?.endpointName),
      )
      .every(([, query]) =>
        isPendingAware(query?.data)
          ? getMultiplier(operation, query.data) === 0
          : query?.status !== 'pending',
      );
  }

  return state.queue
    .filter(
      operation =>
        operation.status === 'acknowledged' &&
        nowMs - operation.submittedAtMs > UNDO_RETENTION_MS &&
        isReflected(operation),
    )
    .map(({id}) => id);
}
