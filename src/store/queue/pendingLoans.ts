import type {
  DebtSummary,
  LoanOverview,
  LoanPair,
  LoanTotals,
  Space,
} from '../../api/generated';
import type {CalendarDate} from '../../utils/dates';
import {
  findNextDueDate,
  findPair,
  getPartyIds,
  listOpenDebts,
  listPairs,
} from '../../utils/loanPairs';
import type {DebtParties} from '../../utils/loanWording';
import {sumCentavos} from '../../utils/money';
import {getMultiplier} from './pendingIds';
import type {QueuedOperation} from './types';

const LAST_DATE = '9999-12-31';

interface DebtChange extends DebtParties {
  type: 'loan' | 'repayment';
  amountCentavos: number;
  dueDate?: CalendarDate | null;
}

function listDebtChanges({
  preview: {entry},
  request,
}: QueuedOperation): DebtChange[] {
  if (!entry) {
    return [];
  }
  if (request.endpoint === 'confirmPayDay') {
    const amountCentavos = request.args.confirmPayDayRequest.deductionCentavos;
    const borrower = entry.person ?? null;
    return amountCentavos
      ? [{type: 'repayment', amountCentavos, lender: null, borrower}]
      : [];
  }
  const {type, amountCentavos, dueDate, lender = null, borrower = null} = entry;
  if (type === 'loan' || type === 'repayment') {
    const change = {type, amountCentavos, dueDate, lender, borrower};
    return request.endpoint === 'createLoanOffset'
      ? [change, {...change, lender: borrower, borrower: lender}]
      : [change];
  }
  return entry.lines
    .filter(({coveredBy, isWaived}) => coveredBy && !isWaived)
    .map(line => ({
      type: 'loan',
      amountCentavos: line.amountCentavos,
      lender: line.direction === 'out' ? line.coveredBy : null,
      borrower: line.direction === 'out' ? null : line.coveredBy,
    }));
}

/** A pair that the server does not list yet, with the rights that the server will report. */
function buildEmptyPair(
  {lender, borrower}: DebtParties,
  space: Space,
): LoanPair | undefined {
  const person = borrower ?? lender;
  const otherPerson = borrower && lender;
  function buildEmptyDebt(lenderId: string | undefined): DebtSummary {
    const canActAsLender =
      space.role === 'manage' || lenderId === space.personId;
    return {
      outstandingCentavos: 0,
      principalCentavos: 0,
      openLoanCount: 0,
      nextDueDate: null,
      canActAsLender,
      canRecordRepayment: canActAsLender || !otherPerson,
    };
  }
  return person
    ? {
        person,
        otherPerson,
        personDebt: buildEmptyDebt(otherPerson?.id),
        otherDebt: buildEmptyDebt(person.id),
        netCentavos: 0,
        canOffset: false,
      }
    : undefined;
}

function applyToDebt(
  debt: DebtSummary,
  {type, amountCentavos, dueDate}: DebtChange,
  multiplier: number,
): DebtSummary {
  const loanCount = type === 'loan' ? multiplier : 0;
  const outstandingCentavos =
    debt.outstandingCentavos +
    multiplier * (type === 'loan' ? amountCentavos : -amountCentavos);
  if (outstandingCentavos <= 0) {
    return {
      ...debt,
      outstandingCentavos: 0,
      openLoanCount: 0,
      nextDueDate: null,
    };
  }
  const principalCentavos =
    (debt.outstandingCentavos > 0 ? debt.principalCentavos : 0) +
    loanCount * amountCentavos;
  const dueDates = [debt.nextDueDate, loanCount > 0 ? dueDate : null];
  return {
    ...debt,
    outstandingCentavos,
    principalCentavos: Math.max(principalCentavos, outstandingCentavos),
    openLoanCount: Math.max(1, debt.openLoanCount + loanCount),
    nextDueDate: dueDates.filter(Boolean).sort()[0] ?? null,
  };
}

function applyToPair(
  pair: LoanPair,
  change: DebtChange,
  multiplier: number,
): LoanPair {
  const side =
    change.borrower?.id === pair.person.id ? 'personDebt' : 'otherDebt';
  const result = {...pair, [side]: applyToDebt(pair[side], change, multiplier)};
  return {
    ...result,
    netCentavos:
      result.personDebt.outstandingCentavos -
      result.otherDebt.outstandingCentavos,
    canOffset: pair.canOffset && listOpenDebts(result).length === 2,
  };
}

function comparePairs(a: LoanPair, b: LoanPair): number {
  const [dueDateA, dueDateB] = [a, b].map(
    pair => findNextDueDate(pair) ?? LAST_DATE,
  );
  return (
    dueDateA.localeCompare(dueDateB) ||
    Math.abs(b.netCentavos) - Math.abs(a.netCentavos)
  );
}

function sumTotals(pairs: LoanPair[]): LoanTotals {
  const balances = pairs
    .filter(({otherPerson}) => !otherPerson)
    .map(({netCentavos}) => netCentavos);
  return {
    owedToSpaceCentavos: sumCentavos(balances.map(net => Math.max(net, 0))),
    owedBySpaceCentavos: sumCentavos(balances.map(net => Math.max(-net, 0))),
  };
}

/** Counts each loan, repayment, offset, pay deduction and covered line of `operations` exactly once. */
export function applyPendingToLoans(
  overview: LoanOverview,
  operations: QueuedOperation[],
  space: Space,
): LoanOverview {
  const changes = operations.flatMap(operation => {
    const multiplier = getMultiplier(operation, overview);
    return multiplier === 0
      ? []
      : listDebtChanges(operation).map(change => ({change, multiplier}));
  });
  if (changes.length === 0) {
    return overview;
  }

  let pairs = listPairs(overview);
  for (const {change, multiplier} of changes) {
    const pair =
      findPair(pairs, getPartyIds(change)) ?? buildEmptyPair(change, space);
    if (pair) {
      pairs = [
        applyToPair(pair, change, multiplier),
        ...pairs.filter(other => other !== pair),
      ];
    }
  }
  return {
    ...overview,
    totals: sumTotals(pairs),
    openPairs: pairs
      .filter(pair => listOpenDebts(pair).length > 0)
      .sort(comparePairs),
    settledPairs: pairs.filter(pair => listOpenDebts(pair).length === 0),
  };
}
