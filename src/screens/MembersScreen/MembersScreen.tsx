import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Person} from '../../api/generated';
import {Button} from '../../components/atoms/Button';
import {IconButton} from '../../components/atoms/IconButton';
import {PrivacyNote} from '../../components/molecules/PrivacyNote';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {groupPeopleByKind} from './mappers';
import {InviteCard} from './partials/InviteCard';
import {JoinRequestList} from './partials/JoinRequestList';
import {MemberList} from './partials/MemberList';
import {NonMemberLists} from './partials/NonMemberLists';
import {PendingInviteList} from './partials/PendingInviteList';
import {useMembersScreen} from './useMembersScreen';

export function MembersScreen({
  navigation,
}: RootScreenProps<'Members'>): ReactElement {
  const {t} = useTranslation('groups');
  const {canManage} = useCurrentSpace();
  const {
    peopleQuery,
    invites = [],
    joinRequests,
    refresh,
    revokeInvite,
    leaveGroup,
  } = useMembersScreen();

  function renderPeople(people: Person[]): ReactElement {
    const {members, nameOnlyPeople, formerMembers} = groupPeopleByKind(people);
    return (
      <>
        {canManage ? (
          <InviteCard
            code={invites.find(({kind}) => kind === 'ask_to_join')}
            onRevoke={revokeInvite}
          />
        ) : null}
        <JoinRequestList joinRequests={joinRequests} />
        <MemberList members={members} />
        <PrivacyNote message={t('members.privacy')} />
        <PendingInviteList
          invites={invites.filter(({kind}) => kind !== 'ask_to_join')}
          onRevoke={revokeInvite}
        />
        <NonMemberLists
          members={members}
          nameOnlyPeople={nameOnlyPeople}
          formerMembers={formerMembers}
        />
        {members.length > 1 ? (
          <Button
            variant="danger"
            icon="logout"
            label={t('members.leave')}
            onPress={leaveGroup}
          />
        ) : null}
      </>
    );
  }

  return (
    <StackScreen
      title={t('members.title')}
      onRefresh={refresh}
      actions={
        canManage ? (
          <>
            <IconButton
              icon="history"
              label={t('activity.title')}
              onPress={() => navigation.navigate('Activity')}
            />
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('GroupSettings')}
            />
          </>
        ) : null
      }>
      <QueryState query={peopleQuery}>{renderPeople}</QueryState>
    </StackScreen>
  );
}
