import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useGetPayrollQuery,
  useSkipPayDayMutation,
  type DuePayDay,
} from '../../api/generated';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {useOperations} from '../../hooks/useOperations';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import {useQueue} from '../../hooks/useQueue';
import {useAppSelector} from '../../store/hooks';
import {isRefused, isUnsent} from '../../store/queue/operations';
import type {QueuedOperation} from '../../store/queue/types';
import {formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {formatPayPeriod, getPayDayKey} from '../../utils/payPeriods';
import {
  buildPayPosting,
  createPayDaySchema,
  findConfirmation,
  getMaxDeduction,
  type PayDayFormOutput,
  type PayDayFormValues,
} from './mappers';
import type {AcceptTap} from './useDoubleTapGuard';

export type PayDayForm = UseFormReturn<
  PayDayFormValues,
  unknown,
  PayDayFormOutput
>;

export interface PayDayCardModel {
  form: PayDayForm;
  posting: PostingState;
  /** The typed deduction, limited to what can be deducted. */
  deductionCentavos: number;
  /** Set from the end of Confirm until the server's list no longer has the pay day. */
  confirmation: QueuedOperation | undefined;
  confirmPay: () => void;
  skipPayDay: () => void;
  isSkipping: boolean;
}

export function usePayDayCard(
  payDay: DuePayDay,
  acceptTap: AcceptTap,
): PayDayCardModel {
  const {t} = useTranslation('pay');
  const {spaceId, today} = useCurrentSpace();
  const {isFetching} = useGetPayrollQuery(
    {spaceId},
    {refetchOnMountOrArgChange: false},
  );
  // A pay day that is still listed after the refetch was reversed since its confirmation.
  const operations = useOperations(spaceId).filter(
    operation => isFetching || isUnsent(operation),
  );
  const {discard} = useQueue();
  const refusedId = useAppSelector(
    state => findConfirmation(state.queue.filter(isRefused), payDay)?.id,
  );
  const sendConfirmed = useConfirmedRequest();
  const [requestSkip, {isLoading: isSkipping}] = useSkipPayDayMutation();
  const maxDeduction = getMaxDeduction(payDay);
  const form = useForm({
    resolver: zodResolver(createPayDaySchema(payDay)),
    mode: 'onChange',
    // The card stays open while its figures refetch, so untouched fields follow them.
    values: {
      deduction: formatCentavosForInput(maxDeduction),
      accountId: useDefaultAccountId('payroll'),
      date: today,
    },
    resetOptions: {keepDirtyValues: true},
  });
  const posting = usePosting({
    form,
    isDirty: false,
    onMoveFunds: ({toAccountId}) =>
      form.setValue('accountId', toAccountId, {shouldDirty: true}),
    onSaved: () => {
      discardRefusedConfirmation();
      posting.startNext();
    },
  });

  /** The card outlives each posting id, so closing the pay day removes its item in Needs attention. */
  function discardRefusedConfirmation(): void {
    if (refusedId) {
      discard(refusedId);
    }
  }

  const confirmPay = form.handleSubmit(async values => {
    if (acceptTap(getPayDayKey(payDay))) {
      await posting.submit(buildPayPosting(spaceId, payDay, values));
    }
  });

  async function skipPayDay(): Promise<void> {
    const {payRuleId, payDate, person} = payDay;
    const isSkipped = await sendConfirmed(
      {
        title: t('skip.title'),
        message: t('skip.message', {
          name: person.name,
          period: formatPayPeriod(payDay, today),
        }),
        confirmLabel: t('skip.confirm'),
      },
      () => requestSkip({spaceId, payRuleId, payDayRequest: {payDate}}),
    );
    if (isSkipped) {
      discardRefusedConfirmation();
      showSnackbar({message: t('skip.done')});
    }
  }

  return {
    form,
    posting,
    deductionCentavos: Math.min(
      parseAmountOrZero(form.watch('deduction')),
      maxDeduction,
    ),
    confirmation: posting.isSubmitting
      ? undefined
      : findConfirmation(operations, payDay),
    confirmPay,
    skipPayDay,
    isSkipping,
  };
}
