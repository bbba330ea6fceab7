import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {getErrorMessage} from '../../../api/errors';
import {useCreateInviteMutation, type Role} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {FormTextField} from '../../../components/molecules/FormTextField';
import {Sheet} from '../../../components/organisms/Sheet';
import {showSnackbar} from '../../../components/organisms/Snackbar';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {emailSchema} from '../../../utils/emailSchema';
import type {SheetControl} from '../useSheetTarget';
import {RolePicker} from './RolePicker';

const emailInviteSchema = z.object({
  email: emailSchema,
  role: z.custom<Role>(),
});

export function EmailInviteSheet(sheetProps: SheetControl): ReactElement {
  const {t} = useTranslation('groups');
  const {spaceId} = useCurrentSpace();
  const [createInvite] = useCreateInviteMutation();
  const {control, formState, handleSubmit, setError} = useForm({
    resolver: zodResolver(emailInviteSchema),
    defaultValues: {email: '', role: 'view' as Role},
  });
  const {field: roleField} = useController({control, name: 'role'});

  const submit = handleSubmit(async ({email, role}) => {
    const {error} = await createInvite({
      spaceId,
      createInviteRequest: {kind: 'email', email, role},
    });
    if (error) {
      setError('email', {message: getErrorMessage(error)}, {shouldFocus: true});
    } else {
      sheetProps.onClose();
      showSnackbar({message: t('invites.sent', {email})});
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('invites.byEmail')}
      isDirty={formState.isDirty}
      footer={
        <Button
          label={t('invites.send')}
          loading={formState.isSubmitting}
          onPress={submit}
        />
      }>
      <FormTextField
        control={control}
        name="email"
        label={t('invites.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </Sheet>
  );
}
