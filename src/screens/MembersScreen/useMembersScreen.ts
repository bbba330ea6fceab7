import {useTranslation} from 'react-i18next';

import {
  useLeaveGroupMutation,
  useListInvitesQuery,
  useListJoinRequestsQuery,
  useListPeopleQuery,
  useRevokeInviteMutation,
  type Invite,
  type JoinRequest,
  type Person,
} from '../../api/generated';
import type {QueryResult} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';

interface MembersModel {
  peopleQuery: QueryResult<Person[]>;
  /** Undefined while loading, and for a member who is not a manager. */
  invites: Invite[] | undefined;
  joinRequests: JoinRequest[];
  refresh: () => Promise<unknown>;
  revokeInvite: (invite: Invite) => void;
  leaveGroup: () => void;
}

export function useMembersScreen(): MembersModel {
  const {t} = useTranslation('groups');
  const {space, spaceId, canManage} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const peopleQuery = useListPeopleQuery({spaceId});
  const invitesQuery = useListInvitesQuery({spaceId}, {skip: !canManage});
  const requestsQuery = useListJoinRequestsQuery({spaceId}, {skip: !canManage});
  const [revokeInvite] = useRevokeInviteMutation();
  const [leaveGroup] = useLeaveGroupMutation();
  const activeQueries = canManage
    ? [peopleQuery, invitesQuery, requestsQuery]
    : [peopleQuery];

  function refresh(): Promise<unknown> {
    return Promise.all(activeQueries.map(query => query.refetch()));
  }

  return {
    peopleQuery: {
      ...peopleQuery,
      error: activeQueries.find(query => query.error)?.error,
      refetch: refresh,
    },
    invites: invitesQuery.currentData,
    joinRequests: requestsQuery.currentData ?? [],
    refresh,
    revokeInvite: ({id}) =>
      sendConfirmed(
        {
          title: t('invites.revokeTitle'),
          message: t('invites.revokeMessage'),
          confirmLabel: t('invites.revoke'),
        },
        () => revokeInvite({spaceId, inviteId: id}),
      ),
    leaveGroup: () =>
      sendConfirmed(
        {
          title: t('members.leaveTitle', {name: space.name}),
          message: t('members.leaveMessage'),
          confirmLabel: t('members.leave'),
        },
        () => leaveGroup({spaceId}),
      ),
  };
}
