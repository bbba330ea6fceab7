import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {NicknameField} from '../../components/molecules/NicknameField';
import {ProfileCard} from '../../components/organisms/ProfileCard';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNicknameForm} from '../../hooks/useNicknameForm';
import {useProfileEditor} from '../../hooks/useProfileEditor';
import {useSession} from '../../hooks/useSession';

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation('profile');
  const user = useCurrentUser();
  const {signOut} = useSession();
  const editor = useProfileEditor();
  const {form, submit} = useNicknameForm();
  return (
    <StackScreen
      title={t('setup.title')}
      dismissIcon="none"
      footer={
        <Button
          label={t('setup.continue')}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }>
      <ProfileCard
        title={t('setup.heading')}
        subtitle={t('photo.optional')}
        name={form.watch('nickname')}
        photoUrl={user.photoUrl}
        isSaving={editor.isSavingPhoto}
        onSelect={editor.changePhoto}
        onRemove={editor.removePhoto}
      />
      <Card>
        <NicknameField control={form.control} onSubmit={submit} />
      </Card>
      <Button variant="text" label={t('setup.switchEmail')} onPress={signOut} />
    </StackScreen>
  );
}
