import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';

import {
  useDeleteMeMutation,
  useGetDeletionPlanQuery,
  type GroupDeletionPlan,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useSession} from '../../hooks/useSession';
import {i18n} from '../../i18n/i18n';

const CONFIRMATION_WORD = 'DELETE';

const deletionSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .refine((text): boolean => text === CONFIRMATION_WORD, {
      error: () => i18n.t('groups:deletion.confirmationInvalid'),
    }),
});

interface DeleteAccountModel {
  planQuery: QueryResult<GroupDeletionPlan[]>;
  /** The chosen person's id, by space id. */
  successorIds: Record<string, string | undefined>;
  selectSuccessor: (spaceId: string, personId: string) => void;
  /** Whether a group with no successor shows its error. */
  isSubmitted: boolean;
  control: Control<z.infer<typeof deletionSchema>>;
  isSubmitting: boolean;
  error: unknown;
  submit: () => void;
}

export function useDeleteAccountScreen(): DeleteAccountModel {
  const {signOut} = useSession();
  const planQuery = useGetDeletionPlanQuery();
  const [deleteMe, {error}] = useDeleteMeMutation();
  const [successorIds, setSuccessorIds] = useState<
    DeleteAccountModel['successorIds']
  >({});
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(deletionSchema),
    defaultValues: {confirmation: ''},
  });

  // The server refuses a missing or stale successor and changes nothing.
  const submit = handleSubmit(async () => {
    const result = await deleteMe({
      successorIds: Object.values(successorIds).join(','),
    });
    if (!result.error) {
      await signOut({deletesQueue: true});
      showSnackbar({message: i18n.t('groups:deletion.done')});
    }
  });

  return {
    planQuery,
    successorIds,
    selectSuccessor: (spaceId, personId) =>
      setSuccessorIds(ids => ({...ids, [spaceId]: personId})),
    isSubmitted: formState.isSubmitted,
    control,
    isSubmitting: formState.isSubmitting,
    error,
    submit,
  };
}
