import {z} from 'zod';

import type {CreateEntryRequest, Direction} from '../../api/generated';
import {i18n} from '../../i18n/i18n';
import {addDays, type CalendarDate} from '../../utils/dates';
import {
  addPaymentIssue,
  listPaymentLines,
  paymentSchema,
} from '../../utils/payment';
import type {PostingLine} from '../../utils/postingLines';
import {addRecurrenceIssues, frequencySchema} from '../../utils/recurrence';
import {
  amountSchema,
  counterpartySchema,
  noteSchema,
} from '../../utils/schemas';

export type EditorType = CreateEntryRequest['type'];

export const EDITOR_TYPES = [
  'sale',
  'expense',
  'transfer',
  'bill',
  'receivable',
  'income',
] as const satisfies EditorType[];

/** `in` and `out` are transfers with someone outside the space. */
export const TRANSFER_KINDS = ['between', 'in', 'out'] as const;

const entryFieldsSchema = z.object({
  type: z.enum(EDITOR_TYPES),
  amount: amountSchema,
  payment: paymentSchema,
  transferKind: z.enum(TRANSFER_KINDS),
  destinationId: z.string().nullable(),
  note: noteSchema,
  counterparty: counterpartySchema,
  date: z.string(),
  dueDate: z.string().nullable(),
  frequency: frequencySchema.nullable(),
  endDate: z.string().nullable(),
  categoryId: z.string().nullable(),
});

export type EntryFormValues = z.input<typeof entryFieldsSchema>;
export type ValidEntry = z.output<typeof entryFieldsSchema>;
type EntryKind = Pick<EntryFormValues, 'type' | 'transferKind'>;

export function isEditorType(type: string): type is EditorType {
  return EDITOR_TYPES.some(editorType => editorType === type);
}

/** A bill or receivable: it has a due date and moves no account. */
export function isUnpaidType(type: string): boolean {
  return type === 'bill' || type === 'receivable';
}

export function isBetweenAccounts({type, transferKind}: EntryKind): boolean {
  return type === 'transfer' && transferKind === 'between';
}

/** The direction of the `payment` field's lines. */
export function getPaymentDirection({
  type,
  transferKind,
}: EntryKind): Direction {
  const isIncoming =
    type === 'transfer'
      ? transferKind === 'in'
      : type !== 'expense' && type !== 'bill';
  return isIncoming ? 'in' : 'out';
}

/** The server allows one day ahead, for a member in a later time zone. */
export function getLatestEntryDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

export function listEntryLines(entry: ValidEntry): PostingLine[] {
  const {type, amount, payment, destinationId} = entry;
  if (isUnpaidType(type)) {
    return [];
  }
  const lines = listPaymentLines(payment, amount, getPaymentDirection(entry));
  return isBetweenAccounts(entry) && destinationId
    ? [
        ...lines,
        {accountId: destinationId, direction: 'in', amountCentavos: amount},
      ]
    : lines;
}

function findDestinationError(entry: ValidEntry): string | undefined {
  if (!entry.destinationId) {
    return i18n.t('posting:accountRequired');
  }
  const sources = listPaymentLines(entry.payment, entry.amount, 'out');
  return sources.some(({accountId}) => accountId === entry.destinationId)
    ? i18n.t('entryEditor:sameAccount')
    : undefined;
}

export function createEntrySchema(
  today: CalendarDate,
): z.ZodType<ValidEntry, EntryFormValues> {
  return entryFieldsSchema.superRefine((entry, context) => {
    if (isUnpaidType(entry.type)) {
      addRecurrenceIssues(entry, context, today);
    } else {
      addPaymentIssue(entry, context);
    }
    const message = isBetweenAccounts(entry) && findDestinationError(entry);
    if (message) {
      context.addIssue({code: 'custom', path: ['destinationId'], message});
    }
    if (entry.date > getLatestEntryDate(today)) {
      context.addIssue({
        code: 'custom',
        path: ['date'],
        message: i18n.t('entryEditor:futureDate.error'),
      });
    }
  });
}
