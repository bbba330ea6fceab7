import type {Account, GetAccountHistoryApiResponse} from '../../api/generated';
import {
  mergePendingEntries,
  type ListedEntry,
} from '../../store/queue/pendingEntries';
import {sumCentavos} from '../../utils/money';

export type HistoryRow =
  | {
      kind: 'entry';
      entry: ListedEntry;
      netCentavos: number;
      /** Undefined while pending: the server assigns the entry's position. */
      balanceCentavos?: number;
    }
  | {kind: 'opening'};

function listPendingRows(entries: ListedEntry[], {id}: Account): HistoryRow[] {
  return entries.flatMap((entry): HistoryRow[] => {
    const amounts = entry.lines
      .filter(line => line.account?.id === id)
      .map(({direction, amountCentavos}) =>
        direction === 'in' ? amountCentavos : -amountCentavos,
      );
    return entry.isPending && amounts.length > 0
      ? [{kind: 'entry', entry, netCentavos: sumCentavos(amounts)}]
      : [];
  });
}

/** Pending entries, then the history, then the opening balance once the last page is loaded. */
export function buildHistoryRows(
  account: Account,
  pendingEntries: ListedEntry[],
  pages: GetAccountHistoryApiResponse[] | undefined,
): HistoryRow[] {
  const items = pages?.flatMap(page => page.items) ?? [];
  const entries = mergePendingEntries(
    pendingEntries,
    items.map(item => item.entry),
  );
  const isComplete =
    pages !== undefined && !pages[pages.length - 1]?.nextCursor;
  return [
    ...listPendingRows(entries, account),
    ...items.map((item): HistoryRow => ({kind: 'entry', ...item})),
    ...(isComplete ? [{kind: 'opening'} as const] : []),
  ];
}
