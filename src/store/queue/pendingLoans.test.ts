import {buildId, buildPerson, buildSpace, TODAY} from '../../../test/builders';
import {buildPair} from '../../../test/loanBuilders';
import {buildLoanOverview} from '../../../test/server/handlers/loans';
import type {LoanOverview} from '../../api/generated';
import {applyPendingToLoans} from './pendingLoans';
import type {EntryPreview, OperationRequest, QueuedOperation} from './types';

const ben = buildPerson({name: 'Ben'});
const jun = buildPerson({name: 'Jun'});

function buildOperation(
  endpoint: OperationRequest['endpoint'],
  entry: Partial<EntryPreview> & Pick<EntryPreview, 'type' | 'amountCentavos'>,
  args = {},
): QueuedOperation {
  return {
    id: buildId(),
    spaceId: buildId(),
    request: {endpoint, args} as OperationRequest,
    preview: {entry: {date: TODAY, note: 'Fare', lines: [], ...entry}},
    status: 'queued',
    spaceName: 'Eatery',
    dependsOn: [],
    savedAtMs: 0,
    submittedAtMs: 0,
    isAttempted: false,
    isUndone: false,
  };
}

/** Starts with Ben owing ₱500.00 and being owed ₱100.00. */
function applyOperation(
  operation: QueuedOperation,
  includedPendingIds: string[] = [],
): LoanOverview {
  const pair = buildPair(
    ben,
    {outstandingCentavos: 50_000},
    {outstandingCentavos: 10_000},
  );
  const overview = buildLoanOverview({openPairs: [pair], includedPendingIds});
  return applyPendingToLoans(overview, [operation], buildSpace());
}

function listBalances({openPairs}: LoanOverview): [string, number, number][] {
  return openPairs.map(({person, personDebt, otherDebt}) => [
    person.name,
    personDebt.outstandingCentavos,
    otherDebt.outstandingCentavos,
  ]);
}

const repayment = buildOperation('createRepayment', {
  type: 'repayment',
  amountCentavos: 20_000,
  borrower: ben,
});

test('an unsent repayment lowers its debt and the total', () => {
  const overview = applyOperation(repayment);

  expect(listBalances(overview)).toEqual([['Ben', 30_000, 10_000]]);
  expect(overview.totals.owedToSpaceCentavos).toBe(20_000);
});

test('a repayment that the overview already counts is not counted again', () => {
  expect(listBalances(applyOperation(repayment, [repayment.id]))).toEqual([
    ['Ben', 50_000, 10_000],
  ]);
});

test('an undone repayment that the overview counts is taken out', () => {
  const overview = applyOperation({...repayment, isUndone: true}, [
    repayment.id,
  ]);

  expect(listBalances(overview)).toEqual([['Ben', 70_000, 10_000]]);
});

test('a first loan with a due date is listed before a balance without one', () => {
  const loan = buildOperation('createLoan', {
    type: 'loan',
    amountCentavos: 5_000,
    lender: jun,
    dueDate: TODAY,
  });

  expect(listBalances(applyOperation(loan))).toEqual([
    ['Jun', 0, 5_000],
    ['Ben', 50_000, 10_000],
  ]);
});

test('an offset lowers both debts', () => {
  const offset = buildOperation('createLoanOffset', {
    type: 'repayment',
    amountCentavos: 10_000,
    borrower: ben,
  });

  expect(listBalances(applyOperation(offset))).toEqual([['Ben', 40_000, 0]]);
});

test('a pay deduction lowers what the person owes', () => {
  const pay = buildOperation(
    'confirmPayDay',
    {type: 'payroll', amountCentavos: 250_000, person: ben},
    {confirmPayDayRequest: {deductionCentavos: 15_000}},
  );

  expect(listBalances(applyOperation(pay))).toEqual([['Ben', 35_000, 10_000]]);
});

test('a covered line is owed to its person unless it is waived', () => {
  const line = {
    account: null,
    direction: 'out',
    amountCentavos: 3_000,
  } as const;
  const expense = buildOperation('createEntry', {
    type: 'expense',
    amountCentavos: 6_000,
    lines: [
      {...line, coveredBy: ben, isWaived: false},
      {...line, coveredBy: jun, isWaived: true},
    ],
  });

  expect(listBalances(applyOperation(expense))).toEqual([
    ['Ben', 50_000, 13_000],
  ]);
});
