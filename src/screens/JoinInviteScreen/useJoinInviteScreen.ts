import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {getProblem} from '../../api/errors';
import {
  useAcceptInvitationMutation,
  useAcceptInviteMutation,
  useDeclineInvitationMutation,
  usePreviewInviteQuery,
  type InvitePreview,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useOpenGroup} from '../../hooks/useOpenGroup';
import type {RootScreenProps} from '../../navigation/rootStack';

interface JoinInviteModel {
  previewQuery: QueryResult<InvitePreview>;
  /** Set when the invite cannot be used. */
  refusal: 'invite_invalid' | 'invite_for_other_email' | undefined;
  error: unknown;
  isAccepting: boolean;
  accept: (preview: InvitePreview) => void;
  /** Only an invitation to the user's address can be declined. */
  decline: (() => void) | undefined;
}

function findRefusal(error: unknown): JoinInviteModel['refusal'] {
  // An invitation is deleted once it has expired.
  if (getProblem(error, 'invite_invalid') || getProblem(error, 'not_found')) {
    return 'invite_invalid';
  }
  return getProblem(error, 'invite_for_other_email')?.code;
}

export function useJoinInviteScreen({
  navigation,
  route: {params},
}: RootScreenProps<'JoinInvite'>): JoinInviteModel {
  const openGroup = useOpenGroup();
  const tokenQuery = usePreviewInviteQuery(
    'token' in params ? params : skipToken,
  );
  const [acceptInvite] = useAcceptInviteMutation();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const [isAccepting, setIsAccepting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function accept({groupName}: InvitePreview): Promise<void> {
    setIsAccepting(true);
    const result = await ('token' in params
      ? acceptInvite(params)
      : acceptInvitation({inviteId: params.invitation.id}));
    setError(result.error);
    if (!result.data) {
      setIsAccepting(false);
    } else if (result.data.outcome === 'joined') {
      await openGroup(result.data.spaceId);
    } else {
      navigation.replace('JoinRequest', {
        joinRequestId: result.data.joinRequestId,
        groupName,
      });
    }
  }

  async function decline(inviteId: string): Promise<void> {
    const result = await declineInvitation({inviteId});
    setError(result.error);
    if (!result.error) {
      navigation.goBack();
    }
  }

  // Accepting uses the invite up, so the refetched preview fails while the group is opening.
  const previewError = isAccepting ? undefined : tokenQuery.error;
  return {
    previewQuery:
      'token' in params
        ? {...tokenQuery, error: previewError}
        : {
            currentData: {
              ...params.invitation,
              needsApproval: false,
              spaceId: null,
            },
            refetch: () => undefined,
          },
    refusal: findRefusal(error) ?? findRefusal(previewError),
    error,
    isAccepting,
    accept,
    decline:
      'invitation' in params ? () => decline(params.invitation.id) : undefined,
  };
}
