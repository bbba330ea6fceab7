import type {Account} from '../../api/generated';
import type {CalendarDate} from '../../utils/dates';
import {sumCentavos} from '../../utils/money';
import {getMultiplier, type PendingAwareResult} from './pendingIds';
import type {AccountDelta, OperationPreview, QueuedOperation} from './types';

function listAccountDeltas({
  accountDeltas,
  entry,
}: OperationPreview): AccountDelta[] {
  return (
    accountDeltas ??
    (entry?.lines ?? []).flatMap(({account, amountCentavos, direction}) =>
      account
        ? {
            accountId: account.id,
            deltaCentavos:
              direction === 'in' ? amountCentavos : -amountCentavos,
          }
        : [],
    )
  );
}

/** A pending correction is a balance count, which an earlier entry must be asked about. */
function getLastCountDate(
  account: Account,
  operations: QueuedOperation[],
): CalendarDate {
  return operations
    .flatMap(({isUndone, preview: {entry}}) =>
      !isUndone &&
      entry?.type === 'adjustment' &&
      entry.lines.some(line => line.account?.id === account.id)
        ? entry.date
        : [],
    )
    .reduce(
      (latestDate, date) => (date > latestDate ? date : latestDate),
      account.lastCountDate,
    );
}

/** The server's accounts and the pending ones, with each operation counted exactly once. */
export function applyPendingToAccounts(
  result: PendingAwareResult & {accounts: Account[]},
  operations: QueuedOperation[],
): Account[] {
  const knownIds = new Set(result.accounts.map(({id}) => id));
  const pendingAccounts = operations.flatMap(({preview: {account}}) =>
    account && !knownIds.has(account.id) ? account : [],
  );
  const deltas = operations.flatMap(operation =>
    listAccountDeltas(operation.preview).map(({accountId, deltaCentavos}) => ({
      accountId,
      deltaCentavos: deltaCentavos * getMultiplier(operation, result),
    })),
  );
  return [...result.accounts, ...pendingAccounts].map(account => ({
    ...account,
    lastCountDate: getLastCountDate(account, operations),
    balanceCentavos: sumCentavos([
      account.balanceCentavos,
      ...deltas
        .filter(({accountId}) => accountId === account.id)
        .map(({deltaCentavos}) => deltaCentavos),
    ]),
  }));
}
