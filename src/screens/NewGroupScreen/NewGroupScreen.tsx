import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {PrivacyNote} from '../../components/molecules/PrivacyNote';
import {RequestButton} from '../../components/molecules/RequestButton';
import {GroupFields} from '../../components/organisms/GroupFields';
import {StackScreen} from '../../components/templates/StackScreen';
import {useNewGroupScreen} from './useNewGroupScreen';

export function NewGroupScreen(): ReactElement {
  const {t} = useTranslation('groups');
  const {control, isSubmitting, error, submit} = useNewGroupScreen();
  return (
    <StackScreen
      title={t('newGroup.title')}
      dismissIcon="close"
      footer={
        <RequestButton
          label={t('newGroup.submit')}
          loading={isSubmitting}
          error={error}
          onPress={submit}
        />
      }>
      <GroupFields control={control} autoFocus />
      <PrivacyNote message={t('newGroup.privacy')} />
    </StackScreen>
  );
}
