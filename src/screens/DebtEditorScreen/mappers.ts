import type {Account, PersonSummary, Space} from '../../api/generated';
import type {Posting} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import {getAccountDirection, type DebtPartyIds} from '../../utils/loanPairs';
import {
  describeDebt,
  describeResult,
  type DebtParties,
} from '../../utils/loanWording';
import {formatCentavos} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {
  movesAccount,
  toPartyIds,
  type DebtEntryType,
  type DebtFormValues,
  type DebtKind,
  type ValidDebt,
} from './debtForm';

const ROUTES = {
  loan: {endpoint: 'createLoan', screen: 'LoanEditor'},
  repayment: {endpoint: 'createRepayment', screen: 'RepaymentEditor'},
} as const;

export function listKindOptions({
  purpose,
}: Space): {kind: DebtKind; label: string}[] {
  return purpose
    ? (['lend', 'borrow', 'between'] as const).map(kind => ({
        kind,
        label: i18n.t(`loans:form.groupKinds.${kind}`),
      }))
    : (['lend', 'borrow'] as const).map(kind => ({
        kind,
        label: i18n.t(`loans:form.personalKinds.${kind}`),
      }));
}

export function findParties(
  {lenderPersonId, borrowerPersonId}: DebtPartyIds,
  people: PersonSummary[],
): DebtParties {
  function findPerson(personId: string | null): PersonSummary | null {
    const person = people.find(({id}) => id === personId);
    return person
      ? {id: person.id, name: person.name, photoUrl: person.photoUrl}
      : null;
  }
  return {
    lender: findPerson(lenderPersonId),
    borrower: findPerson(borrowerPersonId),
  };
}

export interface ResultSource {
  type: DebtEntryType;
  values: DebtFormValues;
  parties: DebtParties;
  account: Account | undefined;
  outstandingCentavos: number | undefined;
  space: Space;
}

function describeOutcome(
  {type, parties, outstandingCentavos, space}: ResultSource,
  amountCentavos: number,
): string | null {
  if (type === 'loan') {
    const amount = formatCentavos(amountCentavos);
    return describeDebt(
      parties,
      space,
      outstandingCentavos ? i18n.t('loans:result.more', {amount}) : amount,
    );
  }
  const remainingCentavos = (outstandingCentavos ?? 0) - amountCentavos;
  if (remainingCentavos < 0) {
    return null;
  }
  return remainingCentavos > 0
    ? describeDebt(parties, space, formatCentavos(remainingCentavos))
    : i18n.t('loans:result.paidInFull');
}

/** What saving does, in one sentence; null while the form lacks something that it names. */
export function describeFormResult(source: ResultSource): string | null {
  const {type, values, parties, account} = source;
  const amountCentavos = parseAmountOrZero(values.amount);
  const personCount = new Set(
    [parties.lender, parties.borrower].flatMap(person => person?.id ?? []),
  ).size;
  const isComplete =
    amountCentavos > 0 && personCount === (values.kind === 'between' ? 2 : 1);
  const outcome = isComplete ? describeOutcome(source, amountCentavos) : null;
  if (!outcome || !movesAccount(values)) {
    return outcome && describeResult(outcome);
  }
  const direction = getAccountDirection(type, values.kind === 'lend');
  return account
    ? describeResult(outcome, {
        accountName: account.name,
        direction,
        amountCentavos,
      })
    : null;
}

export function buildPosting(
  type: DebtEntryType,
  debt: ValidDebt,
  values: DebtFormValues,
  parties: DebtParties,
  spaceId: string,
): Posting {
  const {amount: amountCentavos, accountId, note, date, dueDate} = debt;
  const ids = toPartyIds(debt);
  const details = {amountCentavos, note, date, dueDate};
  const direction = getAccountDirection(type, debt.kind === 'lend');
  return {
    entry: {
      type,
      ...details,
      ...parties,
      lines: accountId ? [{accountId, direction, amountCentavos}] : [],
    },
    buildRequest: fields => ({
      endpoint: ROUTES[type].endpoint,
      args: {spaceId, debtRequest: {...fields, ...ids, ...details, accountId}},
    }),
    editRoute: {name: ROUTES[type].screen, params: {prefill: values}},
    savedMessage: i18n.t(
      `loans:${type === 'loan' ? 'form' : 'repayment'}.saved`,
      {amount: formatCentavos(amountCentavos)},
    ),
  };
}
