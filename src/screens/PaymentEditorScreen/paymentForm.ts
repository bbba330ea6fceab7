import {z} from 'zod';

import type {BillType, Direction} from '../../api/generated';
import type {Posting} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import type {PaymentEditorParams} from '../../navigation/billScreens';
import type {PaymentTarget} from '../../utils/bills';
import {formatCentavos} from '../../utils/money';
import {
  addPaymentIssue,
  listPaymentLines,
  paymentSchema,
} from '../../utils/payment';
import {toRequestLine} from '../../utils/postingLines';
import {
  amountSchema,
  createOptionalTextSchema,
  MAX_NOTE_LENGTH,
} from '../../utils/schemas';

export const PAYMENT_DIRECTIONS: Record<BillType, Direction> = {
  bill: 'out',
  receivable: 'in',
};
export const PAYMENT_ENTRY_TYPES = {
  bill: 'expense',
  receivable: 'sale',
} as const;

const paymentFieldsSchema = z.object({
  amount: amountSchema,
  payment: paymentSchema,
  date: z.string(),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export type PaymentFormValues = z.input<typeof paymentFieldsSchema>;
export type ValidPayment = z.output<typeof paymentFieldsSchema>;

export function createPaymentSchema(
  unpaidCentavos: number,
): z.ZodType<ValidPayment, PaymentFormValues> {
  return paymentFieldsSchema.superRefine((values, context) => {
    addPaymentIssue(values, context);
    if (values.amount > unpaidCentavos) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: i18n.t('errors:payment_exceeds_unpaid', {
          unpaidCentavos: formatCentavos(unpaidCentavos),
        }),
      });
    }
  });
}

export function buildPosting(
  {amount: amountCentavos, payment, date, note}: ValidPayment,
  prefill: PaymentFormValues,
  target: PaymentTarget,
  spaceId: string,
): Posting {
  const {type, billId, counterparty, category} = target;
  const lines = listPaymentLines(
    payment,
    amountCentavos,
    PAYMENT_DIRECTIONS[type],
  );
  const params: PaymentEditorParams = {target, prefill};
  return {
    entry: {
      type: PAYMENT_ENTRY_TYPES[type],
      amountCentavos,
      date,
      note: note ?? target.note,
      counterparty,
      category,
      parentEntryId: billId,
      lines,
    },
    buildRequest: fields => {
      const paymentRequest = {
        ...fields,
        amountCentavos,
        date,
        note,
        lines: lines.map(toRequestLine),
      };
      const customerPaymentRequest = {
        ...paymentRequest,
        customerName: counterparty ?? '',
      };
      return billId
        ? {
            endpoint: 'createBillPayment',
            args: {spaceId, entryId: billId, paymentRequest},
          }
        : {
            endpoint: 'createCustomerPayment',
            args: {spaceId, customerPaymentRequest},
          };
    },
    editRoute: {name: 'PaymentEditor', params},
    savedMessage: i18n.t('bills:payment.saved', {
      amount: formatCentavos(amountCentavos),
    }),
  };
}
