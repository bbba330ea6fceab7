import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {getErrorMessage} from '../api/errors';
import {i18n} from '../i18n/i18n';
import {createTextSchema} from '../utils/schemas';
import {useProfileEditor} from './useProfileEditor';

const MAX_NICKNAME_LENGTH = 30;

const nicknameSchema = z.object({
  nickname: createTextSchema(MAX_NICKNAME_LENGTH, () =>
    i18n.t('profile:nicknameRequired'),
  ),
});

export interface NicknameForm {
  form: UseFormReturn<z.infer<typeof nicknameSchema>>;
  submit: () => void;
}

export function useNicknameForm(onSaved?: () => void): NicknameForm {
  const {updateProfile} = useProfileEditor();
  const form = useForm({
    resolver: zodResolver(nicknameSchema),
    defaultValues: {nickname: ''},
  });
  const submit = form.handleSubmit(values =>
    updateProfile(values).then(onSaved, error =>
      form.setError('nickname', {message: getErrorMessage(error)}),
    ),
  );
  return {form, submit: () => submit()};
}
