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
import {isUnsent} from '../../store/queue/operations';
import type {QueuedOperation} from '../../store/queue/types';
import {formatCentavosForInput} from '../../utils/money';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {formatPayPeriod} from '../../utils/payPeriods';
import {
  buildPayPosting,
  createPayDaySchema,
  findConfirmation,
  getMaxDeduction,
  type PayDayFormOutput,
  type PayDayFormValues,
} from './mappers';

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

export function usePayDayCard(payDay: DuePayDay): PayDayCardModel {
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
    onSaved: () => posting.startNext(),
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
    confirmPay: form.handleSubmit(values =>
      posting.submit(buildPayPosting(spaceId, payDay, values)),
    ),
    skipPayDay,
    isSkipping,
  };
}
