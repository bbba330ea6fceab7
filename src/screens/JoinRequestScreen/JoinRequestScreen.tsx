import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useGetOwnJoinRequestQuery,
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

export function JoinRequestScreen({
  navigation,
  route,
}: RootScreenProps<'JoinRequest'>): ReactElement {
  const {joinRequestId, groupName} = route.params;
  const {t} = useTranslation(['groups', 'common']);
  const openGroup = useOpenGroup();
  const query = useGetOwnJoinRequestQuery({joinRequestId});
  const [withdrawRequest, withdrawal] = useWithdrawJoinRequestMutation();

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
