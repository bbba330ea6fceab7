import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useGetOwnJoinRequestQuery,
  useListInvitationsQuery,
  useListSpacesQuery,
  useWithdrawJoinRequestMutation,
  type OwnJoinRequest,
} from '../../api/generated';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {RequestButton} from '../../components/molecules/RequestButton';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useOpenGroup} from '../../hooks/useOpenGroup';
import type {RootScreenProps} from '../../navigation/rootStack';

// The requester is not a member yet, so no event of the group reaches them.
const POLL_INTERVAL_MS = 3_000;

export function JoinRequestScreen({
  navigation,
  route,
}: RootScreenProps<'JoinRequest'>): ReactElement {
  const {joinRequestId, groupName} = route.params;
  const {t} = useTranslation(['groups', 'common']);
  const openGroup = useOpenGroup();
  const query = useGetOwnJoinRequestQuery(
    {joinRequestId},
    {pollingInterval: POLL_INTERVAL_MS, skipPollingIfUnfocused: true},
  );
  const [withdrawRequest, withdrawal] = useWithdrawJoinRequestMutation();
  const {refetch: refetchInvitations} = useListInvitationsQuery();
  const {refetch: refetchSpaces} = useListSpacesQuery();
  const isDecided = (query.currentData?.status ?? 'pending') !== 'pending';

  useEffect(() => {
    if (isDecided) {
      refetchInvitations();
      refetchSpaces();
    }
  }, [isDecided, refetchInvitations, refetchSpaces]);

  function closeScreen(): void {
    navigation.popTo('Tabs');
  }

  async function withdraw(): Promise<void> {
    const {error} = await withdrawRequest({joinRequestId});
    if (!error) {
      closeScreen();
    }
  }

  function renderStatus({status, spaceId}: OwnJoinRequest): ReactElement {
    const text = {
      title: t(`request.${status}Title`),
      message: t(`request.${status}Message`, {groupName}),
    };
    if (spaceId) {
      return (
        <EmptyState
          {...text}
          icon="check"
          tone="positive"
          action={{label: t('invite.open'), onPress: () => openGroup(spaceId)}}
        />
      );
    }
    if (status === 'denied') {
      return (
        <EmptyState
          {...text}
          icon="account-cancel-outline"
          tone="warning"
          action={{label: t('common:close'), onPress: closeScreen}}
        />
      );
    }
    return (
      <>
        <EmptyState
          {...text}
          icon="clock-outline"
          action={{label: t('common:done'), onPress: closeScreen}}
        />
        <RequestButton
          variant="text"
          label={t('request.withdraw')}
          loading={withdrawal.isLoading}
          error={withdrawal.error}
          onPress={withdraw}
        />
      </>
    );
  }

  return (
    <StackScreen title={t('request.title')}>
      <QueryState
        query={query}
        skeleton={<ListSkeleton hasHero rowCount={1} />}>
        {renderStatus}
      </QueryState>
    </StackScreen>
  );
}
