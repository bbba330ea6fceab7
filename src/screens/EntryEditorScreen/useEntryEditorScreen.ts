import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';

import type {Category} from '../../api/generated';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {useEntryCategories} from '../../hooks/useEntryCategories';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import type {EntryEditorParams} from '../../navigation/entryScreens';
import {parseAmountOrZero} from '../../utils/parseAmount';
import {createPayment, moveFunds} from '../../utils/payment';
import {
  createEntrySchema,
  type EditorType,
  type EntryFormValues,
  type ValidEntry,
} from './entryForm';
import {adaptPayment, buildInitialValues, buildPosting} from './mappers';
import {useDraftReceipts, type DraftReceipts} from './useDraftReceipts';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, ValidEntry>;

export interface EntryEditor {
  form: EntryForm;
  type: EditorType;
  categories: Category[];
  posting: PostingState;
  receipts: DraftReceipts;
  changeType: (type: EditorType) => void;
  saveEntry: () => void;
}

export function useEntryEditorScreen(
  initialType: EditorType,
  {prefill, postingId, isReentry}: EntryEditorParams,
): EntryEditor {
  const {spaceId, today} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const initialAccountId = useDefaultAccountId(initialType);
  const [defaultValues] = useState(() =>
    buildInitialValues(initialType, prefill, today, accounts, initialAccountId),
  );
  const form: EntryForm = useForm({
    defaultValues,
    resolver: zodResolver(createEntrySchema(today)),
  });
  const {control, formState, getValues, setValue, trigger} = form;
  const [type, payment] = useWatch({control, name: ['type', 'payment']});
  const categories = useEntryCategories(type);

  // Until the user chooses an account, the selection follows the type and a first account.
  const defaultAccountId = useDefaultAccountId(type);
  const isPaymentTouched = formState.touchedFields.payment !== undefined;
  const isPaymentChosen = isPaymentTouched || prefill?.payment !== undefined;
  useEffect(() => {
    if (!isPaymentChosen) {
      setValue('payment', createPayment(defaultAccountId));
    }
  }, [defaultAccountId, isPaymentChosen, setValue]);

  // Changing the source can resolve an error that the destination shows.
  const hasDestinationError = formState.errors.destinationId !== undefined;
  useEffect(() => {
    if (hasDestinationError) {
      trigger('destinationId');
    }
  }, [hasDestinationError, payment.accountId, trigger]);

  const receipts = useDraftReceipts();
  const {amount, note, counterparty, dueDate} = formState.dirtyFields;
  const isSplitEdited = isPaymentTouched && payment.splitLines.length > 0;
  const posting = usePosting({
    form,
    postingId,
    // Browsing types, accounts and categories loses nothing worth a question.
    isDirty: Boolean(
      amount ||
      note ||
      counterparty ||
      dueDate ||
      isSplitEdited ||
      isReentry ||
      receipts.photos.length,
    ),
    canSplit: true,
    onMoveFunds: move =>
      setValue(
        'payment',
        moveFunds(payment, parseAmountOrZero(getValues('amount')), move),
      ),
  });

  function changeType(nextType: EditorType): void {
    if (nextType !== type) {
      setValue('type', nextType);
      setValue('payment', adaptPayment(payment, nextType));
      form.clearErrors();
    }
  }

  const saveEntry = form.handleSubmit(entry => {
    const category = categories.find(({id}) => id === entry.categoryId) ?? null;
    // Fix Funds saves other entries, which must not change the preselected account.
    setValue('payment', entry.payment, {shouldTouch: true});
    return posting.submit({
      ...buildPosting(entry, getValues(), spaceId, category),
      onAccepted: id => receipts.attachDrafts({id, note: entry.note}),
    });
  });

  return {form, type, categories, posting, receipts, changeType, saveEntry};
}
