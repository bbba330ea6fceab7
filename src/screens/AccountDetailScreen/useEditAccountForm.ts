import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getErrorMessage, getProblem} from '../../api/errors';
import {useUpdateAccountMutation, type Account} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {nameSchema} from '../../utils/schemas';

export interface EditAccountForm {
  form: UseFormReturn<{name: string}>;
  renameAccount: () => void;
  archiveAccount: () => void;
  restoreAccount: () => void;
}

export function useEditAccountForm(
  account: Account,
  onSaved: () => void,
): EditAccountForm {
  const {t} = useTranslation('accounts');
  const {spaceId} = useCurrentSpace();
  const confirm = useConfirm();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    resolver: zodResolver(z.object({name: nameSchema})),
    values: {name: account.name},
    resetOptions: {keepDirtyValues: true},
  });

  function saveAccount(isArchived: boolean): Promise<void> {
    return form.handleSubmit(async ({name}) => {
      try {
        await saveLastWriteWins(account.version, version =>
          updateAccount({
            spaceId,
            accountId: account.id,
            updateAccountRequest: {version, name, isArchived},
          }).unwrap(),
        );
        form.reset({name}, {keepDirtyValues: false});
        onSaved();
      } catch (error) {
        const field = getProblem(error, 'name_taken') ? 'name' : 'root';
        form.setError(field, {message: getErrorMessage(error)});
      }
    })();
  }

  async function archiveAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('edit.archiveTitle', {name: account.name}),
      message: t('edit.archiveMessage'),
      confirmLabel: t('edit.archiveConfirm'),
    });
    if (isConfirmed) {
      await saveAccount(true);
    }
  }

  return {
    form,
    renameAccount: () => saveAccount(account.isArchived),
    archiveAccount,
    restoreAccount: () => saveAccount(false),
  };
}
