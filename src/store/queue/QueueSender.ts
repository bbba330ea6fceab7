import {listTagsOfWrite} from '../../api/cacheTags';
import {api} from '../../api/generated';
import type {RequestError} from '../../api/requestError';
import type {AppStore} from '../createStore';
import {saveQueue} from '../persistence';
import {selectSpaces} from '../selectors';
import type {Credentials} from '../sessionSlice';
import {
  findNextOperation,
  isQueueFull,
  isTransient,
  listAttachmentIds,
  listDependencyIds,
  type OperationKind,
} from './operations';
import {
  operationChanged,
  operationSaved,
  operationsRemoved,
} from './queueSlice';
import {sendOperation} from './sendOperation';
import type {Operation, QueuedOperation, SubmitResult} from './types';

const FIRST_ANSWER_TIMEOUT_MS = 3_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** A request that the server keeps failing on must not block the queue forever. */
const MAX_INTERNAL_ERROR_COUNT = 8;

/** A Save whose editor is still open and waits for the server's answer. */
interface Submission {
  result: Promise<SubmitResult>;
  finish: (result: SubmitResult) => void;
  /** The refused operation that this Save corrects. */
  replaced: QueuedOperation | undefined;
}

/** The sending state of one kind of operation. */
interface Worker {
  kind: OperationKind;
  isSending: boolean;
  failureCount: number;
  internalErrorCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  latestAttempt?: {id: string; controller: AbortController};
}

function createWorker(kind: OperationKind): Worker {
  return {kind, isSending: false, failureCount: 0, internalErrorCount: 0};
}

/**
 * Sends the queue's operations one at a time, in order, until each is acknowledged or refused.
 * Uploads have their own worker, so a slow or failing one never delays a record.
 */
export class QueueSender {
  private readonly submissions = new Map<string, Submission>();
  /** Refetched once when sending pauses, not after each of many operations. */
  private readonly changedSpaceIds = new Set<string>();
  private readonly recordWorker = createWorker('record');
  private readonly uploadWorker = createWorker('upload');
  private isStarted = false;

  constructor(private readonly store: AppStore) {}

  /** Returns the function that stops sending. */
  start(): () => void {
    this.isStarted = true;
    let credentials: Credentials | null = null;
    const unsubscribe = this.store.subscribe(() => {
      if (credentials !== this.getCredentials()) {
        credentials = this.getCredentials();
        this.finishSubmissions();
        this.retryNow();
      }
    });
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.recordWorker.retryTimer);
      clearTimeout(this.uploadWorker.retryTimer);
      this.finishSubmissions();
    };
  }

  /**
   * Stores the operation, then waits up to 3 s for the server's answer. A
   * refusal within that time is returned and leaves nothing new in the queue.
   */
  submit = (operation: Operation): Promise<SubmitResult> => {
    const existing = this.findOperation(operation.id);
    if (existing && existing.status !== 'refused') {
      return (
        this.submissions.get(operation.id)?.result ??
        Promise.resolve({status: 'pending'})
      );
    }
    if (!existing && isQueueFull(this.getQueue())) {
      return Promise.resolve({
        status: 'refused',
        error: {code: 'queue_full', status: null},
      });
    }
    const {result} = this.openSubmission(operation.id, existing);
    this.enqueue(operation, existing);
    return result;
  };

  /** Stores an upload. Nobody waits for its answer, so a refusal goes to Needs attention. */
  queueUpload = (operation: Operation): Promise<void> =>
    this.enqueue(operation, undefined);

  /** Removes an entry that the server cannot have; otherwise queues its deletion. */
  undo = (id: string): void => {
    const operation = this.findOperation(id);
    if (!operation || operation.isUndone) {
      return;
    }
    if (!operation.isAttempted || operation.status === 'refused') {
      this.discard(id);
      return;
    }
    this.removeOperations(listAttachmentIds(id, this.getQueue()));
    this.store.dispatch(
      operationChanged({id, status: 'queued', isUndone: true}),
    );
    // The request's timeout is longer than the server's Undo window, so the deletion cannot wait for it.
    const {latestAttempt} = this.recordWorker;
    if (latestAttempt?.id === id) {
      latestAttempt.controller.abort();
    }
    this.retryNow();
  };

  discard = (id: string): void => {
    this.removeOperations([id, ...listAttachmentIds(id, this.getQueue())]);
    this.retryNow();
  };

  /** Queues a refused operation again, unchanged. */
  resend = (id: string): void => {
    this.store.dispatch(
      operationChanged({id, status: 'queued', error: undefined}),
    );
    this.retryNow();
  };

  /** Sends without waiting for the end of the backoff. */
  retryNow = (): void => {
    this.sendAll(this.recordWorker);
  };

  private openSubmission(
    id: string,
    replaced: QueuedOperation | undefined,
  ): Submission {
    let resolveResult: (result: SubmitResult) => void;
    const result = new Promise<SubmitResult>(resolve => {
      resolveResult = resolve;
    });
    const finish = (submitResult: SubmitResult): void => {
      clearTimeout(timer);
      this.submissions.delete(id);
      resolveResult(submitResult);
    };
    const timer = setTimeout(
      () => finish({status: 'pending'}),
      FIRST_ANSWER_TIMEOUT_MS,
    );
    const submission = {result, finish, replaced};
    this.submissions.set(id, submission);
    return submission;
  }

  private async enqueue(
    operation: Operation,
    replaced: QueuedOperation | undefined,
  ): Promise<void> {
    const state = this.store.getState();
    const space = selectSpaces(state).find(({id}) => id === operation.spaceId);
    this.store.dispatch(
      operationSaved({
        ...operation,
        status: 'queued',
        spaceName: space?.name ?? '',
        dependsOn: listDependencyIds(operation, state.queue),
        savedAtMs: replaced?.savedAtMs ?? Date.now(),
        submittedAtMs: Date.now(),
        isAttempted: false,
        isUndone: false,
      }),
    );
    try {
      await this.store.dispatch(saveQueue());
      if (this.isBehindFailedRequest(operation.id)) {
        this.submissions.get(operation.id)?.finish({status: 'pending'});
      }
      this.retryNow();
    } catch {
      this.refuse(operation.id, {code: 'device_storage_failed', status: null});
    }
  }

  /** With no signal, waiting for the server's answer would add 3 s to every Save. */
  private isBehindFailedRequest(id: string): boolean {
    return (
      this.recordWorker.failureCount > 0 &&
      findNextOperation(this.getQueue(), 'record')?.id !== id
    );
  }

  private async sendAll(worker: Worker): Promise<void> {
    clearTimeout(worker.retryTimer);
    if (worker.isSending) {
      return;
    }
    worker.isSending = true;
    let canContinue = true;
    while (canContinue) {
      const operation = findNextOperation(this.getQueue(), worker.kind);
      const {isOnline} = this.store.getState().connectivity;
      canContinue =
        this.isStarted &&
        isOnline &&
        operation !== undefined &&
        (await this.attempt(worker, operation.id));
    }
    worker.isSending = false;
    this.invalidateChangedSpaces();
    if (worker === this.recordWorker) {
      this.finishSubmissions();
      // An upload waits for its entry, so the uploads start when the records pause.
      this.sendAll(this.uploadWorker);
    }
  }

  private invalidateChangedSpaces(): void {
    const tags = [...this.changedSpaceIds].flatMap(listTagsOfWrite);
    this.changedSpaceIds.clear();
    if (tags.length > 0) {
      this.store.dispatch(api.util.invalidateTags(tags));
    }
  }

  /** Resolves to false after a failure that has scheduled a retry. */
  private async attempt(worker: Worker, id: string): Promise<boolean> {
    const credentials = this.getCredentials();
    this.store.dispatch(operationChanged({id, isAttempted: true}));
    // Waits for the write of the Save. `enqueue` handles its failure.
    await this.store.dispatch(saveQueue()).catch(() => undefined);
    const operation = this.findOperation(id);
    if (operation?.status !== 'queued' || !this.isStarted) {
      return true;
    }

    const allowOverdraft = !this.submissions.has(id);
    const controller = new AbortController();
    worker.latestAttempt = {id, controller};
    const result = await this.store.dispatch(
      sendOperation(operation, allowOverdraft, controller.signal),
    );
    if (!('error' in result && isTransient(result.error))) {
      this.changedSpaceIds.add(operation.spaceId);
    }
    const isSuperseded =
      !this.isStarted ||
      credentials !== this.getCredentials() ||
      operation !== this.findOperation(id);
    if (isSuperseded) {
      return true;
    }
    if ('error' in result) {
      return this.handleError(worker, id, result.error, allowOverdraft);
    }
    this.resetBackoff(worker);
    this.store.dispatch(operationChanged({id, status: 'acknowledged'}));
    this.submissions.get(id)?.finish({status: 'saved', ...result});
    return true;
  }

  private handleError(
    worker: Worker,
    id: string,
    error: RequestError,
    wasOverdraftAllowed: boolean,
  ): boolean {
    worker.internalErrorCount += error.status === 500 ? 1 : 0;
    if (
      isTransient(error) &&
      worker.internalErrorCount < MAX_INTERNAL_ERROR_COUNT
    ) {
      const delayMs = MIN_RETRY_DELAY_MS * 2 ** worker.failureCount++;
      worker.retryTimer = setTimeout(
        () => this.sendAll(worker),
        Math.min(delayMs, MAX_RETRY_DELAY_MS),
      );
      return false;
    }
    this.resetBackoff(worker);
    // The editor closed during the request, so the next attempt allows the overdraft.
    const isOverdraftNowAllowed =
      error.code === 'insufficient_funds' &&
      !wasOverdraftAllowed &&
      !this.submissions.has(id);
    if (!isOverdraftNowAllowed) {
      this.refuse(id, error);
    }
    return true;
  }

  /** An open editor shows the refusal; without one, Needs attention does. */
  private refuse(id: string, error: RequestError): void {
    const submission = this.submissions.get(id);
    if (submission && !submission.replaced) {
      this.removeOperations([id]);
    } else {
      this.store.dispatch(operationChanged({id, status: 'refused', error}));
    }
    submission?.finish({status: 'refused', error});
  }

  private finishSubmissions(): void {
    this.submissions.forEach(({finish}) => finish({status: 'pending'}));
  }

  private resetBackoff(worker: Worker): void {
    worker.failureCount = 0;
    worker.internalErrorCount = 0;
  }

  private removeOperations(ids: string[]): void {
    this.store.dispatch(operationsRemoved(ids));
  }

  private findOperation(operationId: string): QueuedOperation | undefined {
    return this.getQueue().find(({id}) => id === operationId);
  }

  private getQueue(): QueuedOperation[] {
    return this.store.getState().queue;
  }

  private getCredentials(): Credentials | null {
    return this.store.getState().session.credentials;
  }
}
