import type {RequestError} from '../../api/requestError';
import type {Operation, QueuedOperation} from './types';

const MAX_UNSENT_COUNT = 1_000;
/** Android cannot read back a stored value above 2 MB. */
const MAX_QUEUE_BYTE_COUNT = 1_800_000;

export type OperationKind = 'record' | 'upload';

export function isUnsent({status}: QueuedOperation): boolean {
  return status !== 'acknowledged';
}

export function isRefused({status}: QueuedOperation): boolean {
  return status === 'refused';
}

export function isUpload({preview}: Operation): boolean {
  return preview.receipt !== undefined;
}

export function isQueueFull(queue: QueuedOperation[]): boolean {
  const unsentRecords = queue.filter(item => isUnsent(item) && !isUpload(item));
  return (
    unsentRecords.length >= MAX_UNSENT_COUNT ||
    new TextEncoder().encode(JSON.stringify(queue)).length >=
      MAX_QUEUE_BYTE_COUNT
  );
}

/** The unsent operations whose ids occur in the arguments of `operation`. */
export function listDependencyIds(
  operation: Operation,
  queue: QueuedOperation[],
): string[] {
  const argsText = JSON.stringify(operation.request.args);
  return queue
    .filter(isUnsent)
    .map(({id}) => id)
    .filter(id => id !== operation.id && argsText.includes(id));
}

/** The first queued upload, or the first other queued operation, that waits for no other. A refusal blocks only its dependents. */
export function findNextOperation(
  queue: QueuedOperation[],
  kind: OperationKind,
): QueuedOperation | undefined {
  const unsentIds = new Set(queue.filter(isUnsent).map(({id}) => id));
  return queue.find(
    operation =>
      operation.status === 'queued' &&
      isUpload(operation) === (kind === 'upload') &&
      !operation.dependsOn.some(id => unsentIds.has(id)),
  );
}

/** The uploads that mean nothing without the entry `entryId`. */
export function listAttachmentIds(
  entryId: string,
  queue: QueuedOperation[],
): string[] {
  return queue
    .filter(({preview}) => preview.receipt?.entryId === entryId)
    .map(({id}) => id);
}

/** Whether sending the same request again could succeed. */
export function isTransient({code, status}: RequestError): boolean {
  return (
    (status === null && code !== 'photo_missing') ||
    (status ?? 0) >= 500 ||
    status === 408 ||
    status === 429 ||
    code === 'unexpected_response'
  );
}
