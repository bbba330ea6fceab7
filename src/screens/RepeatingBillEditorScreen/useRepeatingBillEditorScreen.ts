import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getErrorMessage} from '../../api/errors';
import {
  useStopRepeatingBillMutation,
  useUpdateRepeatingBillMutation,
  type Frequency,
  type RepeatingBill,
} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {formatCentavosForInput} from '../../utils/money';
import {
  addRecurrenceIssues,
  alignDueDate,
  frequencySchema,
} from '../../utils/recurrence';
import {
  amountSchema,
  counterpartySchema,
  noteSchema,
} from '../../utils/schemas';

const fieldsSchema = z.object({
  amount: amountSchema,
  note: noteSchema,
  counterparty: counterpartySchema,
  categoryId: z.string().nullable(),
  frequency: frequencySchema,
  dueDate: z.string(),
  endDate: z.string().nullable(),
});

interface RepeatingBillEditor {
  form: UseFormReturn<
    z.input<typeof fieldsSchema>,
    unknown,
    z.output<typeof fieldsSchema>
  >;
  isStopping: boolean;
  changeFrequency: (frequency: Frequency) => void;
  saveChanges: () => void;
  stopRepeating: () => Promise<void>;
}

export function useRepeatingBillEditorScreen(
  bill: RepeatingBill,
): RepeatingBillEditor {
  const {t} = useTranslation('bills');
  const {spaceId, today} = useCurrentSpace();
  const [updateRepeatingBill] = useUpdateRepeatingBillMutation();
  const [stopRepeatingBill, {isLoading: isStopping}] =
    useStopRepeatingBillMutation();
  const sendConfirmed = useConfirmedRequest();
  const form: RepeatingBillEditor['form'] = useForm({
    resolver: zodResolver(
      fieldsSchema.superRefine((values, context) =>
        addRecurrenceIssues(values, context, today),
      ),
    ),
    defaultValues: {
      amount: formatCentavosForInput(bill.amountCentavos),
      note: bill.note,
      counterparty: bill.counterparty ?? '',
      categoryId: bill.categoryId,
      frequency: bill.recurrence.frequency,
      dueDate: bill.nextDueDate,
      endDate: bill.recurrence.endDate ?? null,
    },
  });
  const {isDirty} = form.formState;
  const {closeScreen} = useDiscardPrompt(isDirty);
  const ids = {spaceId, repeatingBillId: bill.id};

  function changeFrequency(frequency: Frequency): void {
    form.setValue('frequency', frequency, {shouldDirty: true});
    form.setValue(
      'dueDate',
      alignDueDate(form.getValues('dueDate'), frequency),
      {shouldValidate: true},
    );
  }

  const saveChanges = form.handleSubmit(
    async ({amount, frequency, dueDate, endDate, ...details}) => {
      const changes = {
        ...details,
        amountCentavos: amount,
        recurrence: {frequency, endDate},
        // Omitted when unchanged, because the server may have created that occurrence meanwhile.
        nextDueDate: dueDate === bill.nextDueDate ? undefined : dueDate,
      };
      try {
        if (isDirty) {
          await saveLastWriteWins(bill.version, version =>
            updateRepeatingBill({
              ...ids,
              repeatingBillChanges: {...changes, version},
            }).unwrap(),
          );
        }
        closeScreen();
      } catch (error) {
        form.setError('root', {message: getErrorMessage(error)});
      }
    },
  );

  async function stopRepeating(): Promise<void> {
    const confirmation = {
      title: t('repeating.stop.title', {note: bill.note}),
      message: t('repeating.stop.message'),
      confirmLabel: t('repeating.stop.confirm'),
    };
    if (await sendConfirmed(confirmation, () => stopRepeatingBill(ids))) {
      showSnackbar({message: t('repeating.stop.done', {note: bill.note})});
      closeScreen();
    }
  }

  return {form, isStopping, changeFrequency, saveChanges, stopRepeating};
}
