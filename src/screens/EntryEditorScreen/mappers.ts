import type {Account, CategorySummary, EntrySummary} from '../../api/generated';
import type {Posting} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import type {EntryEditorParams} from '../../navigation/entryScreens';
import type {CalendarDate} from '../../utils/dates';
import {formatCentavos, formatCentavosForInput} from '../../utils/money';
import {createPayment, toPayment, type Payment} from '../../utils/payment';
import {toRequestLine} from '../../utils/postingLines';
import {
  isBetweenAccounts,
  isEditorType,
  isUnpaidType,
  listEntryLines,
  type EditorType,
  type EntryFormValues,
  type ValidEntry,
} from './entryForm';

export function buildInitialValues(
  type: EditorType,
  prefill: EntryEditorParams['prefill'],
  today: CalendarDate,
  accounts: Account[],
  defaultAccountId: string | null,
): EntryFormValues {
  const values: EntryFormValues = {
    amount: '',
    payment: createPayment(defaultAccountId),
    transferKind: accounts.length > 1 ? 'between' : 'in',
    destinationId: null,
    note: '',
    counterparty: '',
    date: today,
    dueDate: null,
    frequency: null,
    endDate: null,
    categoryId: null,
    ...prefill,
    type,
  };
  // A repeated entry can name an account that has since been archived.
  const findActiveId = (accountId: string | null): string | null =>
    accounts.find(({id}) => id === accountId)?.id ?? null;
  return {
    ...values,
    payment: {
      ...values.payment,
      accountId: findActiveId(values.payment.accountId),
    },
    destinationId: findActiveId(values.destinationId),
  };
}

/** Removes from `payment` what does not carry over to `type`. */
export function adaptPayment(payment: Payment, type: EditorType): Payment {
  return {
    ...payment,
    splitLines: payment.splitLines
      .filter(line => type !== 'transfer' || !line.coveredBy)
      // Who may waive a loan depends on the type.
      .map(line => ({...line, isWaived: false})),
  };
}

export function buildPosting(
  validEntry: ValidEntry,
  values: EntryFormValues,
  spaceId: string,
  category: CategorySummary | null,
): Posting {
  const {
    type,
    amount: amountCentavos,
    note,
    date,
    frequency,
    endDate,
  } = validEntry;
  const details = {
    type,
    amountCentavos,
    note,
    date,
    counterparty: isBetweenAccounts(validEntry)
      ? null
      : validEntry.counterparty,
    dueDate: isUnpaidType(type) ? validEntry.dueDate : null,
  };
  const lines = listEntryLines(validEntry);
  const params: EntryEditorParams = {type, prefill: values};
  return {
    entry: {...details, category, lines},
    buildRequest: fields => ({
      endpoint: 'createEntry',
      args: {
        spaceId,
        createEntryRequest: {
          ...fields,
          ...details,
          categoryId: category?.id ?? null,
          lines: lines.map(toRequestLine),
          ...(isUnpaidType(type) &&
            frequency && {recurrence: {frequency, endDate}}),
        },
      },
    }),
    editRoute: {name: 'EntryEditor', params},
    savedMessage: i18n.t(`entryEditor:types.${type}.saved`, {
      amount: formatCentavos(amountCentavos),
    }),
  };
}

function toPrefill(entry: EntrySummary): EntryEditorParams['prefill'] {
  const destinationLine =
    entry.direction === null
      ? entry.lines.find(line => line.direction === 'in')
      : undefined;
  const paymentLines = entry.lines
    .filter(line => !destinationLine || line.direction === 'out')
    .map(({account, coveredBy, isWaived, amountCentavos}) => ({
      accountId: account?.id,
      coveredBy: coveredBy ?? undefined,
      isWaived,
      amountCentavos,
    }));
  return {
    amount: formatCentavosForInput(entry.amountCentavos),
    note: entry.note,
    counterparty: entry.counterparty ?? '',
    categoryId: entry.category?.id ?? null,
    ...(paymentLines.length > 0 && {payment: toPayment(paymentLines)}),
    ...(entry.type === 'transfer' && {
      transferKind: entry.direction ?? 'between',
      destinationId: destinationLine?.account?.id ?? null,
    }),
  };
}

/** The editor's params for a copy of `entry` without its dates; undefined when another form made it. */
export function toEditorParams(
  entry: EntrySummary,
): EntryEditorParams | undefined {
  const {type, parentEntryId, reversedEntryId, person} = entry;
  return isEditorType(type) && !parentEntryId && !reversedEntryId && !person
    ? {type, prefill: toPrefill(entry)}
    : undefined;
}
