import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import {getErrorMessage} from '../../api/errors';
import type {Account} from '../../api/generated';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useQueue} from '../../hooks/useQueue';
import type {AccountParamList} from '../../navigation/accountScreens';
import {buildCreateAccountOperation} from './mappers';
import {
  createAccountSchema,
  type AccountFormOutput,
  type AccountFormValues,
} from './schema';

export interface AccountEditorModel {
  form: UseFormReturn<AccountFormValues, unknown, AccountFormOutput>;
  selectKind: (kind: Account['kind']) => void;
  saveAccount: () => void;
}

export function useAccountEditorScreen({
  accountId,
  kind: initialKind = 'cash',
  ...prefill
}: AccountParamList['AccountEditor'] = {}): AccountEditorModel {
  const {t} = useTranslation('accounts');
  const {spaceId, today} = useCurrentSpace();
  const {submit} = useQueue();
  const [id] = useState(() => accountId ?? createUuid());
  const takenNames = useAccounts(spaceId)
    .accounts.filter(account => account.id !== id)
    .map(account => account.name);

  function suggestName(kind: Account['kind']): string {
    const cashName = t('kinds.cash');
    return kind === 'cash' && !takenNames.includes(cashName) ? cashName : '';
  }

  const form = useForm({
    resolver: zodResolver(createAccountSchema(takenNames)),
    defaultValues: {
      kind: initialKind,
      name: suggestName(initialKind),
      balance: '',
      isInCredit: false,
      date: today,
      ...prefill,
    },
  });
  const {isDirty, isSubmitting} = form.formState;
  const {closeScreen} = useDiscardPrompt(isDirty, {isSaving: isSubmitting});

  function selectKind(kind: Account['kind']): void {
    if (form.getValues('name') === suggestName(form.getValues('kind'))) {
      form.setValue('name', suggestName(kind));
    }
    form.setValue('kind', kind);
  }

  const saveAccount = form.handleSubmit(async values => {
    const result = await submit(
      buildCreateAccountOperation(id, spaceId, values),
    );
    if (result.status === 'refused') {
      const field = result.error.code === 'name_taken' ? 'name' : 'root';
      form.setError(field, {message: getErrorMessage(result.error)});
    } else {
      closeScreen();
    }
  });

  return {form, selectKind, saveAccount};
}
