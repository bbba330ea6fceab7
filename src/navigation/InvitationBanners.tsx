import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListInvitationsQuery} from '../api/generated';
import {Banner} from '../components/molecules/Banner';

/** A banner for each invitation to the user's address, and for each request of theirs that waits. */
export function InvitationBanners(): ReactElement {
  const {t} = useTranslation('groups');
  const navigation = useNavigation();
  const {currentData} = useListInvitationsQuery();
  return (
    <>
      {currentData?.invitations.map(invitation => (
        <Banner
          key={invitation.id}
          icon="email-open-outline"
          message={t('join.invitation', invitation)}
          onPress={() => navigation.navigate('JoinInvite', {invitation})}
        />
      ))}
      {currentData?.joinRequests.map(({id, groupName}) => (
        <Banner
          key={id}
          icon="clock-outline"
          message={t('join.waiting', {groupName})}
          onPress={() =>
            navigation.navigate('JoinRequest', {joinRequestId: id, groupName})
          }
        />
      ))}
    </>
  );
}
