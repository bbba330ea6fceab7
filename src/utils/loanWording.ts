import type {LoanPair, PersonSummary, Space} from '../api/generated';
import {i18n} from '../i18n/i18n';
import {countDaysBetween, formatDate, type CalendarDate} from './dates';
import {formatCentavos} from './money';

/** The two sides of a debt. Null is the space. */
export interface DebtParties {
  lender: PersonSummary | null;
  borrower: PersonSummary | null;
}

/** Selects the names that a sentence gives to the parties. */
export interface Viewpoint {
  /** Null for a Personal space, which is "you". */
  purpose: Space['purpose'];
  /** A person who is also addressed as "you". */
  readerId?: string;
}

type PartyKind = 'you' | 'space' | 'person';

const RELATIONS = {
  you: {you: 'youToPerson', space: 'youToSpace', person: 'youToPerson'},
  space: {you: 'spaceToYou', space: 'spaceToPerson', person: 'spaceToPerson'},
  person: {
    you: 'personToYou',
    space: 'personToSpace',
    person: 'personToPerson',
  },
} as const;

export function getSpaceNoun(purpose: NonNullable<Space['purpose']>): string {
  return i18n.t(`loans:spaceNouns.${purpose}`);
}

function nameParty(
  person: PersonSummary | null,
  {purpose, readerId}: Viewpoint,
): {kind: PartyKind; name: string} {
  if (person) {
    return {kind: person.id === readerId ? 'you' : 'person', name: person.name};
  }
  return purpose
    ? {kind: 'space', name: getSpaceNoun(purpose)}
    : {kind: 'you', name: ''};
}

/** "Ben owes the business"; with `futureAmount`, "Ben will owe the business ₱500.00". */
export function describeDebt(
  parties: DebtParties,
  viewpoint: Viewpoint,
  futureAmount?: string,
): string {
  const borrower = nameParty(parties.borrower, viewpoint);
  const lender = nameParty(parties.lender, viewpoint);
  const tense = futureAmount === undefined ? 'owes' : 'willOwe';
  return i18n.t(`loans:${tense}.${RELATIONS[borrower.kind][lender.kind]}`, {
    borrower: borrower.name,
    lender: lender.name,
    amount: futureAmount ?? '',
  });
}

export interface AccountMovement {
  accountName: string;
  direction: 'in' | 'out';
  amountCentavos: number;
}

/** Completes the clause `outcome` with what happens to the account. */
export function describeResult(
  outcome: string,
  movement?: AccountMovement,
): string {
  return movement
    ? i18n.t(`loans:result.${movement.direction}`, {
        outcome,
        amount: formatCentavos(movement.amountCentavos),
        account: movement.accountName,
      })
    : i18n.t('loans:result.noAccount', {outcome});
}

export interface DueStatus {
  label: string;
  isOverdue: boolean;
}

export function describeDueDate(
  dueDate: CalendarDate | null,
  today: CalendarDate,
): DueStatus {
  if (!dueDate) {
    return {label: i18n.t('loans:due.none'), isOverdue: false};
  }
  const dayCount = countDaysBetween(today, dueDate);
  const key =
    dayCount < 0
      ? 'overdue'
      : ((['today', 'tomorrow'] as const)[dayCount] ?? 'later');
  return {
    label: i18n.t(`loans:due.${key}`, {date: formatDate(dueDate, today)}),
    isOverdue: dayCount < 0,
  };
}

/** "Ben", or "Liza and Ana" for a debt between two people. */
export function namePair({person, otherPerson}: LoanPair): string {
  return otherPerson
    ? i18n.t('loans:overview.pairNames', {
        person: person.name,
        otherPerson: otherPerson.name,
      })
    : person.name;
}
