import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';

import type {Account, PersonSummary} from '../../api/generated';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDefaultAccountId} from '../../hooks/useDefaultAccountId';
import {usePosting, type PostingState} from '../../hooks/usePosting';
import type {DebtEditorParams} from '../../navigation/loanScreens';
import {
  createDebtSchema,
  toPartyIds,
  type DebtEntryType,
  type DebtFormRules,
  type DebtFormValues,
  type ValidDebt,
} from './debtForm';
import {buildPosting, describeFormResult, findParties} from './mappers';
import type {FindDebt} from './useFindDebt';

interface DebtEditorOptions
  extends DebtEditorParams, Omit<DebtFormRules, 'defaultAccountId'> {
  type: DebtEntryType;
  people: PersonSummary[];
  findDebt: FindDebt;
}

export interface DebtEditor {
  type: DebtEntryType;
  form: UseFormReturn<DebtFormValues, unknown, ValidDebt>;
  values: DebtFormValues;
  accounts: Account[];
  account: Account | undefined;
  posting: PostingState;
  resultSentence: string | null;
  save: () => void;
}

/** The form and the save that a loan and a repayment share. */
export function useDebtEditor({
  type,
  prefill,
  postingId,
  people,
  findDebt,
  ...rules
}: DebtEditorOptions): DebtEditor {
  const {space, spaceId, today} = useCurrentSpace();
  const {accounts} = useAccounts(spaceId);
  const defaultAccountId = useDefaultAccountId(type);
  const form = useForm<DebtFormValues, unknown, ValidDebt>({
    defaultValues: {
      kind: 'lend',
      personId: null,
      otherPersonId: null,
      amount: '',
      accountId: null,
      skipsAccount: false,
      note: '',
      date: today,
      dueDate: null,
      ...prefill,
    },
    resolver: (input, ...rest) =>
      zodResolver(createDebtSchema(input, {...rules, defaultAccountId}))(
        input,
        ...rest,
      ),
  });
  const {amount, note, personId, dueDate} = form.formState.dirtyFields;
  const posting = usePosting({
    form,
    postingId,
    isDirty: Boolean(amount || note || personId || dueDate),
    errorFields: {repayment_exceeds_debt: 'amount'},
    onMoveFunds: ({toAccountId}) => form.setValue('accountId', toAccountId),
  });

  const values = form.watch();
  const ids = toPartyIds(values);
  const parties = findParties(ids, people);
  const account = accounts.find(
    ({id}) => id === (values.accountId ?? defaultAccountId),
  );
  const outstandingCentavos = findDebt(ids)?.outstandingCentavos;

  const save = form.handleSubmit(debt => {
    // Fix Funds saves other entries, which must not change the default account under this form.
    form.setValue('accountId', debt.accountId);
    return posting.submit(
      buildPosting(type, debt, form.getValues(), parties, spaceId),
    );
  });

  return {
    type,
    form,
    values,
    accounts,
    account,
    posting,
    resultSentence: describeFormResult({
      type,
      values,
      parties,
      account,
      outstandingCentavos,
      space,
    }),
    save,
  };
}
