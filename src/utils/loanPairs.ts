import type {
  DebtSummary,
  Direction,
  EntrySummary,
  LoanOverview,
  LoanPair,
} from '../api/generated';
import type {CalendarDate} from './dates';
import type {DebtParties} from './loanWording';

export type Debt = DebtParties & DebtSummary;

/** The two sides of a debt as requests name them. Null is the space. */
export interface DebtPartyIds {
  lenderPersonId: string | null;
  borrowerPersonId: string | null;
}

/** Identifies a pair. Without `otherPersonId`, the other party is the space. */
export interface PairKey {
  personId: string;
  otherPersonId?: string;
}

export function getPairKey({person, otherPerson}: LoanPair): PairKey {
  return {personId: person.id, otherPersonId: otherPerson?.id};
}

export function getPartyIds({lender, borrower}: DebtParties): DebtPartyIds {
  return {
    lenderPersonId: lender?.id ?? null,
    borrowerPersonId: borrower?.id ?? null,
  };
}

export function hasParties(parties: DebtParties, ids: DebtPartyIds): boolean {
  const {lenderPersonId, borrowerPersonId} = getPartyIds(parties);
  return (
    lenderPersonId === ids.lenderPersonId &&
    borrowerPersonId === ids.borrowerPersonId
  );
}

/** Both debts of `pair`, the larger first. */
export function listDebts(pair: LoanPair): [Debt, Debt] {
  const {person, otherPerson} = pair;
  const personDebt = {
    ...pair.personDebt,
    borrower: person,
    lender: otherPerson,
  };
  const otherDebt = {...pair.otherDebt, borrower: otherPerson, lender: person};
  return pair.netCentavos < 0
    ? [otherDebt, personDebt]
    : [personDebt, otherDebt];
}

export function listPairs(overview: LoanOverview | undefined): LoanPair[] {
  return overview ? [...overview.openPairs, ...overview.settledPairs] : [];
}

/** The pair of the two parties, in either order. */
export function findPair(
  pairs: LoanPair[],
  ids: DebtPartyIds,
): LoanPair | undefined {
  return pairs.find(pair =>
    listDebts(pair).some(debt => hasParties(debt, ids)),
  );
}

export function listOpenDebts(pair: LoanPair): Debt[] {
  return listDebts(pair).filter(debt => debt.outstandingCentavos > 0);
}

export function findNextDueDate(pair: LoanPair): CalendarDate | null {
  return (
    listDebts(pair)
      .flatMap(debt => debt.nextDueDate ?? [])
      .sort()[0] ?? null
  );
}

export function isLoanEntry({type}: EntrySummary): boolean {
  return type === 'loan' || type === 'repayment';
}

/** Which way a loan or a repayment with the space moves its money. */
export function getAccountDirection(
  type: 'loan' | 'repayment',
  isSpaceLender: boolean,
): Direction {
  return (type === 'loan') === isSpaceLender ? 'out' : 'in';
}
