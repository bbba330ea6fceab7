import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/molecules/EmptyState';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

export function FirstAccountCard(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {canManage} = useCurrentSpace();
  const content = canManage
    ? {
        title: t('firstAccount.title'),
        message: t('firstAccount.message'),
        action: {
          label: t('firstAccount.action'),
          onPress: () => navigation.navigate('AccountEditor'),
        },
      }
    : {title: t('noAccount.title'), message: t('noAccount.message')};
  return (
    <EmptyState
      icon="cash"
      sideIcons={['bank-outline', 'cellphone']}
      {...content}
    />
  );
}
