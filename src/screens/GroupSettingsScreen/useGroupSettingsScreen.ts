import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useDeleteGroupMutation,
  useListPeopleQuery,
  useUpdateSpaceMutation,
} from '../../api/generated';
import {saveLastWriteWins} from '../../api/lastWriteWins';
import {useConfirm} from '../../hooks/useConfirm';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {groupSchema, type GroupValues} from '../../utils/groupSchema';

interface GroupSettingsModel {
  control: Control<GroupValues>;
  isSubmitting: boolean;
  error: unknown;
  submit: () => void;
  /** Only a group with no other member can be deleted. */
  canDelete: boolean;
  isDeleting: boolean;
  deleteError: unknown;
  confirmDelete: () => void;
}

export function useGroupSettingsScreen(): GroupSettingsModel {
  const {t} = useTranslation('groups');
  const confirm = useConfirm();
  const {space, spaceId} = useCurrentSpace();
  const {currentData: people} = useListPeopleQuery({spaceId});
  const [updateSpace, {error}] = useUpdateSpaceMutation();
  const [deleteGroup, deletion] = useDeleteGroupMutation();
  // The version on which the form is based, even if the space is refetched meanwhile.
  const [{version: baseVersion, name, purpose, timeZone}] = useState(space);
  const {control, formState, handleSubmit} = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: {name, purpose: purpose ?? undefined, timeZone},
  });
  const {closeScreen} = useDiscardPrompt(formState.isDirty);

  const submit = handleSubmit(values =>
    saveLastWriteWins(
      baseVersion,
      version =>
        updateSpace({
          spaceId,
          updateSpaceRequest: {...values, version},
        }).unwrap(),
      // A failure is rendered from the mutation's `error`.
    ).then(closeScreen, () => undefined),
  );

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deleteTitle', {name}),
      message: t('settings.deleteMessage'),
      confirmLabel: t('settings.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteGroup({spaceId});
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    error,
    submit,
    canDelete: people?.filter(person => person.kind === 'member').length === 1,
    isDeleting: deletion.isLoading,
    deleteError: deletion.error,
    confirmDelete,
  };
}
