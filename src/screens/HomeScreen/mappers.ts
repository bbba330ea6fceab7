import type {
  Account,
  AccountKind,
  DueSummary,
  EntryType,
  GetHomeApiResponse,
  PersonSummary,
} from '../../api/generated';
import {applyPendingToAccounts} from '../../store/queue/pendingBalances';
import {
  listOperationEntries,
  mergePendingEntries,
  type ListedEntry,
} from '../../store/queue/pendingEntries';
import {getMultiplier} from '../../store/queue/pendingIds';
import type {QueuedOperation} from '../../store/queue/types';
import {isOverdrawn} from '../../utils/accountBalances';
import {
  getMonth,
  type CalendarDate,
  type CalendarMonth,
} from '../../utils/dates';
import {sumCentavos} from '../../utils/money';

const LATEST_ENTRY_COUNT = 20;

export const SPENDING_TYPES: EntryType[] = ['expense', 'payroll'];

export interface MonthTotals {
  month: CalendarMonth;
  salesCentavos: number;
  incomeCentavos: number;
  spendingCentavos: number;
}

export interface HomeSummary extends MonthTotals {
  hasAccount: boolean;
  cashCentavos: number;
  /** Null when the space has no bank or e-wallet account. */
  bankAndEwalletCentavos: number | null;
  overdrawnAccounts: Account[];
  due: DueSummary;
  latestEntries: ListedEntry[];
}

function sumBalances(accounts: Account[]): number {
  return sumCentavos(accounts.map(account => account.balanceCentavos));
}

function buildMonthTotals(
  home: GetHomeApiResponse,
  operations: QueuedOperation[],
  today: CalendarDate,
): MonthTotals {
  // Offline, a new month can begin while the cached totals are last month's.
  const isOutdated = home.month < getMonth(today);
  const month = isOutdated ? getMonth(today) : home.month;
  const counted = isOutdated ? {includedPendingIds: []} : home;

  function addPending(cachedCentavos: number, types: EntryType[]): number {
    const amounts = operations.map(operation => {
      const {entry} = operation.preview;
      return entry &&
        types.includes(entry.type) &&
        getMonth(entry.date) === month
        ? entry.amountCentavos * getMultiplier(operation, counted)
        : 0;
    });
    return sumCentavos([isOutdated ? 0 : cachedCentavos, ...amounts]);
  }

  return {
    month,
    salesCentavos: addPending(home.salesCentavos, ['sale']),
    incomeCentavos: addPending(home.incomeCentavos, ['income']),
    spendingCentavos: addPending(home.spendingCentavos, SPENDING_TYPES),
  };
}

function listLatestEntries(
  home: GetHomeApiResponse,
  operations: QueuedOperation[],
  author: PersonSummary,
): ListedEntry[] {
  const undoneIds = operations
    .filter(({isUndone}) => isUndone)
    .map(({id}) => id);
  const missingOperations = operations.filter(
    operation => getMultiplier(operation, home) > 0,
  );
  return mergePendingEntries(
    listOperationEntries(missingOperations, author),
    home.latestEntries.filter(({postingId}) => !undoneIds.includes(postingId)),
  ).slice(0, LATEST_ENTRY_COUNT);
}

/** The server's Home with each of the device's operations counted exactly once. */
export function buildHomeSummary(
  home: GetHomeApiResponse,
  operations: QueuedOperation[],
  author: PersonSummary,
  today: CalendarDate,
): HomeSummary {
  const accounts = applyPendingToAccounts(home, operations).filter(
    account => !account.isArchived,
  );
  const filterByKind = (...kinds: AccountKind[]): Account[] =>
    accounts.filter(account => kinds.includes(account.kind));
  const bankAccounts = filterByKind('bank', 'ewallet');
  return {
    ...buildMonthTotals(home, operations, today),
    hasAccount: accounts.length > 0,
    cashCentavos: sumBalances(filterByKind('cash')),
    bankAndEwalletCentavos:
      bankAccounts.length > 0 ? sumBalances(bankAccounts) : null,
    due: home.due,
    overdrawnAccounts: accounts.filter(isOverdrawn),
    latestEntries: listLatestEntries(home, operations, author),
  };
}
