import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {useBillOverview} from '../../hooks/useBillOverview';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import type {PaymentEditorParams} from '../../navigation/billScreens';
import {
  findBill,
  findCustomer,
  type PendingBillOverview,
} from '../../store/queue/pendingBills';
import {getUnpaidCentavos, type PaymentTarget} from '../../utils/bills';
import {formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {createPayment, moveFunds} from '../../utils/payment';
import {
  buildPosting,
  createPaymentSchema,
  PAYMENT_ENTRY_TYPES,
  type PaymentFormValues,
  type ValidPayment,
} from './paymentForm';

interface PaymentEditor {
  form: UseFormReturn<PaymentFormValues, unknown, ValidPayment>;
  unpaidCentavos: number;
  posting: PostingState;
  savePayment: () => void;
}

/** A form that Needs attention reopens has a stale `target`, so the overview's figure wins. */
function findUnpaidCentavos(
  target: PaymentTarget,
  overview?: PendingBillOverview,
): number {
  if (!overview) {
    return target.unpaidCentavos;
  }
  if (!target.billId) {
    return (findCustomer(overview, target.counterparty ?? '') ?? target)
      .unpaidCentavos;
  }
  const bill = findBill(overview, target.billId);
  return bill ? getUnpaidCentavos(bill.entry) : target.unpaidCentavos;
}

export function usePaymentEditorScreen({
  target,
  prefill,
  postingId,
}: PaymentEditorParams): PaymentEditor {
  const {spaceId, today} = useCurrentSpace();
  const {currentData: overview} = useBillOverview();
  // Read once, because this form's own payment lowers it as soon as it is queued.
  const [unpaidCentavos] = useState(() =>
    postingId ? findUnpaidCentavos(target, overview) : target.unpaidCentavos,
  );
  const defaultAccountId = useDefaultAccountId(
    PAYMENT_ENTRY_TYPES[target.type],
  );
  const [defaultValues] = useState<PaymentFormValues>(
    prefill ?? {
      amount: formatCentavosForInput(unpaidCentavos),
      payment: createPayment(defaultAccountId),
      date: today,
      note: '',
    },
  );
  const form: PaymentEditor['form'] = useForm({
    defaultValues,
    resolver: zodResolver(createPaymentSchema(unpaidCentavos)),
  });
  const {getValues, setValue} = form;

  // Selects the space's first account when the user adds it from this form.
  useEffect(() => {
    const payment = getValues('payment');
    if (!payment.accountId) {
      setValue('payment', {...payment, accountId: defaultAccountId});
    }
  }, [defaultAccountId, getValues, setValue]);

  const {amount, note} = form.formState.dirtyFields;
  const posting = usePosting({
    form,
    postingId,
    isDirty: Boolean(amount || note),
    errorFields: {
      payment_exceeds_unpaid: 'amount',
      payment_settles_too_many: 'amount',
    },
    canSplit: true,
    onMoveFunds: move =>
      setValue(
        'payment',
        moveFunds(
          getValues('payment'),
          parseAmountOrZero(getValues('amount')),
          move,
        ),
      ),
  });
  const savePayment = form.handleSubmit(payment =>
    posting.submit(buildPosting(payment, getValues(), target, spaceId)),
  );
  return {form, unpaidCentavos, posting, savePayment};
}
