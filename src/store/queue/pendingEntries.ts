import type {EntrySummary, PersonSummary} from '../../api/generated';
import type {EntryPreview, QueuedOperation} from './types';

export interface ListedEntry extends EntrySummary {
  /** True while only this device has the entry. */
  isPending?: boolean;
}

function getDirection({lines}: EntryPreview): EntrySummary['direction'] {
  const directions = new Set(lines.map(line => line.direction));
  return directions.size === 1 ? lines[0].direction : null;
}

export function toListedEntry(
  {id, savedAtMs, status}: QueuedOperation,
  entry: EntryPreview,
  author: PersonSummary,
): ListedEntry {
  return {
    id,
    postingId: id,
    status: ['bill', 'receivable'].includes(entry.type) ? 'open' : 'posted',
    direction: getDirection(entry),
    dueDate: null,
    counterparty: null,
    category: null,
    author,
    lender: null,
    borrower: null,
    person: null,
    paidCentavos: 0,
    parentEntryId: null,
    reversedEntryId: null,
    isBalanceCountOffset: false,
    receipts: [],
    version: 1,
    createdAt: new Date(savedAtMs).toISOString(),
    ...entry,
    isPending: status !== 'acknowledged',
  };
}

/** The rows of the operations that are not undone, newest first. */
export function listOperationEntries(
  operations: QueuedOperation[],
  author: PersonSummary,
): ListedEntry[] {
  return operations
    .flatMap(operation =>
      operation.preview.entry && !operation.isUndone
        ? toListedEntry(operation, operation.preview.entry, author)
        : [],
    )
    .reverse();
}

/** Puts `pendingEntries` first, except those that `entries` already has after a lost response. */
export function mergePendingEntries(
  pendingEntries: ListedEntry[],
  entries: EntrySummary[],
): ListedEntry[] {
  const ids = new Set(entries.map(({id}) => id));
  return [...pendingEntries.filter(({id}) => !ids.has(id)), ...entries];
}
