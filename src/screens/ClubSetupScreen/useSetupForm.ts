import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v7 as createUuid} from 'uuid';

import {getErrorMessage} from '../../api/errors';
import {useCreateClubCycleMutation} from '../../api/generated';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {setupSchema, type SetupValues, type ValidSetup} from './schema';

export type SetupForm = UseFormReturn<SetupValues, unknown, ValidSetup>;

export function useSetupForm(defaultValues: SetupValues): {
  form: SetupForm;
  submit: () => void;
} {
  const {t} = useTranslation('clubs');
  const {spaceId} = useCurrentSpace();
  const confirm = useConfirm();
  const [createCycle] = useCreateClubCycleMutation();
  // One id for the form, so that a retry after a lost response draws no second lot.
  const [id] = useState(() => createUuid());
  const form = useForm({resolver: zodResolver(setupSchema), defaultValues});
  const {closeScreen} = useDiscardPrompt(form.formState.isDirty);

  function confirmDraw(): Promise<boolean> {
    return confirm({
      title: t('setup.drawTitle'),
      message: t('setup.drawMessage'),
      confirmLabel: t('setup.drawConfirm'),
    });
  }

  const submit = form.handleSubmit(async ({amount, slots, ...terms}) => {
    if (terms.orderMethod === 'drawn' && !(await confirmDraw())) {
      return;
    }
    const {error} = await createCycle({
      spaceId,
      createClubCycleRequest: {
        ...terms,
        id,
        contributionCentavos: amount,
        personIds: slots.map(({personId}) => personId),
      },
    });
    if (error) {
      form.setError('root', {message: getErrorMessage(error)});
    } else {
      closeScreen();
    }
  });

  return {form, submit};
}
