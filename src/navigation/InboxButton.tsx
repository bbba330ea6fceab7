import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../components/atoms/IconButton';
import {useAlerts} from '../hooks/useAlerts';

const MAX_EXACT_COUNT = 99;

export function InboxButton(): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const count = useAlerts()?.unreadCount ?? 0;
  const unreadCount = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count;
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('unreadTitle', {unreadCount}) : t('title')}
      hasDot={count > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
