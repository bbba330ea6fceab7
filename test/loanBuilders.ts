import type {
  DebtSummary,
  EntrySummary,
  LoanItem,
  LoanOverview,
  LoanPair,
  Person,
  PersonSummary,
} from '../src/api/generated';
import {buildEntry} from './builders';
import {buildLoanOverview} from './server/handlers/loans';
import {mockEndpoint} from './server/server';

type DebtOverrides = Partial<DebtSummary>;

/** One unpaid loan of `outstandingCentavos`, as a manager sees it. */
function buildDebt({
  outstandingCentavos = 0,
  ...overrides
}: DebtOverrides): DebtSummary {
  return {
    outstandingCentavos,
    principalCentavos: outstandingCentavos,
    openLoanCount: outstandingCentavos > 0 ? 1 : 0,
    nextDueDate: null,
    canRecordRepayment: true,
    canActAsLender: true,
    ...overrides,
  };
}

export function buildPair(
  person: PersonSummary,
  owes: DebtOverrides,
  isOwed: DebtOverrides = {},
  otherPerson: PersonSummary | null = null,
): LoanPair {
  const [personDebt, otherDebt] = [buildDebt(owes), buildDebt(isOwed)];
  return {
    person,
    otherPerson,
    personDebt,
    otherDebt,
    netCentavos: personDebt.outstandingCentavos - otherDebt.outstandingCentavos,
    canOffset: personDebt.openLoanCount > 0 && otherDebt.openLoanCount > 0,
  };
}

/** By default a loan with the note "School fees". */
export function buildLoanItem(
  entry: Partial<EntrySummary>,
  balanceCentavos: number | null,
  outstandingCentavos = 0,
): LoanItem {
  return {
    entry: buildEntry({
      type: 'loan',
      note: 'School fees',
      direction: null,
      ...entry,
    }),
    balanceCentavos,
    outstandingCentavos,
  };
}

/** Serves the overview and the people, and accepts every loan posting. */
export function mockLoans(
  overview: Partial<LoanOverview> = {},
  people: PersonSummary[] = [],
): void {
  function toPerson(summary: PersonSummary): Person {
    return {
      ...summary,
      kind: 'name_only',
      isMe: false,
      hasAccount: false,
      role: null,
      email: null,
      joinedAt: null,
      removedAt: null,
      version: 1,
    };
  }
  const savedPeople = people.map(toPerson);
  mockEndpoint('listPeople', () => savedPeople);
  mockEndpoint('createPerson', ({createPersonRequest}) => {
    const person = toPerson({...createPersonRequest, photoUrl: null});
    savedPeople.push(person);
    return person;
  });
  mockEndpoint('getLoans', () => buildLoanOverview(overview));
  for (const name of [
    'createLoan',
    'createRepayment',
    'createLoanOffset',
  ] as const) {
    mockEndpoint(name, ({debtRequest: {id}}) => ({
      id,
      isUndone: false,
      entries: [],
    }));
  }
}
