import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {ProfileCard} from '../../components/organisms/ProfileCard';
import {TimeZoneField} from '../../components/organisms/TimeZoneField';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/rootStack';
import {DeviceSettings} from './partials/DeviceSettings';
import {NicknameRow} from './partials/NicknameRow';
import {useProfileScreen} from './useProfileScreen';

export function ProfileScreen({
  navigation,
}: RootScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation(['profile', 'groups']);
  const {user, editor, ...model} = useProfileScreen();
  const nickname = user.nickname ?? '';
  return (
    <StackScreen title={t('title')}>
      <ProfileCard
        title={nickname}
        subtitle={user.email}
        name={nickname}
        photoUrl={user.photoUrl}
        isSaving={editor.isSavingPhoto}
        onSelect={editor.changePhoto}
        onRemove={editor.removePhoto}
      />
      <ListCard>
        <NicknameRow nickname={nickname} />
        <TimeZoneField
          value={user.timeZone}
          onChange={model.changeTimeZone}
          hint={t('timeZone.hint')}
          query={model.timeZonesQuery}
        />
      </ListCard>
      <DeviceSettings />
      <ListCard>
        <ListRow
          icon="logout"
          title={t('signOut.label')}
          hasChevron={false}
          disabled={model.isSigningOut}
          onPress={model.confirmSignOut}
        />
        <ListRow
          icon="delete-outline"
          iconTone="negative"
          titleColor="negative"
          title={t('groups:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </StackScreen>
  );
}
