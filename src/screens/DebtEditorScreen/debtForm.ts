import {z} from 'zod';

import {i18n} from '../../i18n/i18n';
import type {CalendarDate} from '../../utils/dates';
import type {DebtPartyIds} from '../../utils/loanPairs';
import {formatCentavos} from '../../utils/money';
import {amountSchema, noteSchema} from '../../utils/schemas';

export type DebtEntryType = 'loan' | 'repayment';

/** The space lends, the space borrows, or one person lends to another. */
export type DebtKind = 'lend' | 'borrow' | 'between';

export interface DebtFormValues {
  kind: DebtKind;
  /** The lender when the space borrows, and otherwise the borrower. */
  personId: string | null;
  /** The lender of a debt between two people. */
  otherPersonId: string | null;
  amount: string;
  /** Null until the user chooses one or saves; the default account applies until then. */
  accountId: string | null;
  skipsAccount: boolean;
  note: string;
  date: CalendarDate;
  dueDate: CalendarDate | null;
}

export type ValidDebt = Omit<DebtFormValues, 'amount'> & {amount: number};
export type PartyFields = Pick<
  DebtFormValues,
  'kind' | 'personId' | 'otherPersonId'
>;

export interface DebtFormRules {
  defaultAccountId: string | null;
  /** The limit of a repayment, where it is known. */
  maxCentavos?: number;
  /** A person who must be a party to a loan between people. */
  requiredPersonId?: string;
}

export function toPartyIds({
  kind,
  personId,
  otherPersonId,
}: PartyFields): DebtPartyIds {
  return kind === 'borrow'
    ? {lenderPersonId: personId, borrowerPersonId: null}
    : {
        lenderPersonId: kind === 'between' ? otherPersonId : null,
        borrowerPersonId: personId,
      };
}

export function toPartyFields({
  lenderPersonId,
  borrowerPersonId,
}: DebtPartyIds): PartyFields {
  if (!borrowerPersonId) {
    return {kind: 'borrow', personId: lenderPersonId, otherPersonId: null};
  }
  return {
    kind: lenderPersonId ? 'between' : 'lend',
    personId: borrowerPersonId,
    otherPersonId: lenderPersonId,
  };
}

export function movesAccount({
  kind,
  skipsAccount,
}: Pick<DebtFormValues, 'kind' | 'skipsAccount'>): boolean {
  return kind !== 'between' && !skipsAccount;
}

function findPersonError(
  {kind, personId, otherPersonId}: PartyFields,
  {requiredPersonId}: DebtFormRules,
): string | undefined {
  if (!personId) {
    return i18n.t(
      `loans:form.${kind === 'borrow' ? 'lenderRequired' : 'borrowerRequired'}`,
    );
  }
  if (kind !== 'between' || !otherPersonId) {
    return undefined;
  }
  if (personId === otherPersonId) {
    return i18n.t('loans:form.samePerson');
  }
  return requiredPersonId &&
    ![personId, otherPersonId].includes(requiredPersonId)
    ? i18n.t('loans:form.mustBeParty')
    : undefined;
}

function createNullableSchema(
  error: string | false | undefined,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .refine(() => !error, error || undefined);
}

/** Takes `values` so that each rule belongs to its field, and all errors show at once. */
export function createDebtSchema(
  values: DebtFormValues,
  rules: DebtFormRules,
): z.ZodType<ValidDebt, DebtFormValues> {
  const {defaultAccountId, maxCentavos = Infinity} = rules;
  const {kind, otherPersonId, accountId, date, dueDate} = values;
  return z.object({
    kind: z.enum(['lend', 'borrow', 'between']),
    personId: createNullableSchema(findPersonError(values, rules)),
    otherPersonId: createNullableSchema(
      kind === 'between' &&
        !otherPersonId &&
        i18n.t('loans:form.lenderRequired'),
    ),
    amount: amountSchema.refine(centavos => centavos <= maxCentavos, {
      error: () =>
        i18n.t('errors:repayment_exceeds_debt', {
          outstandingCentavos: formatCentavos(maxCentavos),
        }),
    }),
    accountId: createNullableSchema(
      movesAccount(values) &&
        !(accountId ?? defaultAccountId) &&
        i18n.t('posting:accountRequired'),
    ).transform(id => (movesAccount(values) ? (id ?? defaultAccountId) : null)),
    skipsAccount: z.boolean(),
    note: noteSchema,
    date: z.string(),
    dueDate: createNullableSchema(
      dueDate !== null && dueDate < date && i18n.t('loans:form.dueBeforeDate'),
    ),
  });
}
