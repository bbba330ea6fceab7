import type {LoanItem, LoanPair, PersonLoans} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import type {ListedEntry} from '../../store/queue/pendingEntries';
import {formatRelativeDate, type CalendarDate} from '../../utils/dates';
import {
  getPartyIds,
  hasParties,
  listDebts,
  listOpenDebts,
} from '../../utils/loanPairs';
import {describeDebt, type Viewpoint} from '../../utils/loanWording';
import {formatCentavos} from '../../utils/money';

export interface HistoryItem extends LoanItem {
  entry: ListedEntry;
}

export interface Headline {
  label: string;
  amountCentavos: number;
}

/** The net of both debts. */
export function mapHeadline(pair: LoanPair, viewpoint: Viewpoint): Headline {
  const [debt] = listDebts(pair);
  const zeroLabel = i18n.t(
    `loans:person.${debt.outstandingCentavos > 0 ? 'even' : 'settled'}`,
  );
  const debtLabel = describeDebt(debt, viewpoint);
  const netLabel =
    listOpenDebts(pair).length > 1
      ? i18n.t('loans:person.overall', {debt: debtLabel})
      : debtLabel;
  return {
    label: pair.netCentavos === 0 ? zeroLabel : netLabel,
    amountCentavos: Math.abs(pair.netCentavos),
  };
}

/** The page's open loans, less the repayments that `pair` counts and the page does not. */
export function listOpenLoans(page: PersonLoans, pair: LoanPair): LoanItem[] {
  return listOpenDebts(pair).flatMap(debt => {
    const ids = getPartyIds(debt);
    const savedDebt = listDebts(page.pair).find(saved =>
      hasParties(saved, ids),
    );
    let unallocatedCentavos = Math.max(
      0,
      (savedDebt?.outstandingCentavos ?? 0) - debt.outstandingCentavos,
    );
    // The server lists a debt's loans in the order that repayments settle them.
    return page.openLoans
      .filter(({entry}) => hasParties(entry, ids))
      .flatMap(loan => {
        const paidCentavos = Math.min(
          unallocatedCentavos,
          loan.outstandingCentavos,
        );
        unallocatedCentavos -= paidCentavos;
        const outstandingCentavos = loan.outstandingCentavos - paidCentavos;
        return outstandingCentavos > 0 ? {...loan, outstandingCentavos} : [];
      });
  });
}

export function countHiddenLoans({pair, openLoans}: PersonLoans): number {
  return (
    pair.personDebt.openLoanCount +
    pair.otherDebt.openLoanCount -
    openLoans.length
  );
}

/** Puts the pair's unsent entries first. They have no balance until the server has them. */
export function mergeHistory(
  pair: LoanPair,
  pendingEntries: ListedEntry[],
  history: LoanItem[],
): HistoryItem[] {
  const savedIds = new Set(history.map(({entry}) => entry.id));
  const pendingItems = pendingEntries
    .filter(entry => !savedIds.has(entry.id))
    .filter(entry =>
      listDebts(pair).some(debt => hasParties(debt, getPartyIds(entry))),
    )
    .map(entry => ({entry, balanceCentavos: null, outstandingCentavos: 0}));
  return [...pendingItems, ...history];
}

/** Whether `items` belong to both debts, so that each balance must name its debt. */
export function hasBothDirections(items: LoanItem[]): boolean {
  return new Set(items.map(({entry}) => entry.lender?.id)).size > 1;
}

/** "₱2,000.00 left"; with `viewpoint`, "Ben owes the business: ₱2,000.00". */
export function describeBalance(
  {entry, balanceCentavos}: LoanItem,
  viewpoint?: Viewpoint,
): string | null {
  if (balanceCentavos === null) {
    return null;
  }
  const amount = formatCentavos(balanceCentavos);
  if (viewpoint) {
    return i18n.t('loans:statement.debtLine', {
      debt: describeDebt(entry, viewpoint),
      amount,
    });
  }
  return balanceCentavos > 0
    ? i18n.t('loans:person.balanceLeft', {amount})
    : i18n.t('loans:person.nothingLeft');
}

/** "May 10 · from Cash"; with `viewpoint`, it also names the debt. */
export function describeHistoryItem(
  item: LoanItem,
  today: CalendarDate,
  viewpoint?: Viewpoint,
): string {
  const [line] = item.entry.lines;
  const account =
    line?.account &&
    i18n.t(
      `loans:person.${line.direction === 'out' ? 'outOfAccount' : 'intoAccount'}`,
      {account: line.account.name},
    );
  return [
    formatRelativeDate(item.entry.date, today),
    account,
    viewpoint && describeDebt(item.entry, viewpoint),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getKindName({type}: ListedEntry): string {
  return i18n.t(`loans:person.${type === 'loan' ? 'loan' : 'repayment'}`);
}

/** "Loan ₱3,000.00 · May 10 · Recorded by Tess · ₱2,000.00 still owed". */
export function describeItemSummary(
  {entry, outstandingCentavos}: LoanItem,
  today: CalendarDate,
): string {
  return [
    `${getKindName(entry)} ${formatCentavos(entry.amountCentavos)}`,
    formatRelativeDate(entry.date, today),
    i18n.t('loans:person.recordedBy', {name: entry.author.name}),
    outstandingCentavos > 0 &&
      i18n.t('loans:person.loanOutstanding', {
        amount: formatCentavos(outstandingCentavos),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
