import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../components/molecules/Banner';
import {useAppSelector} from '../../../store/hooks';
import {isRefused} from '../../../store/queue/operations';

/** Shows in every space, because the refused entry's own space may be gone. */
export function NeedsAttentionBanner(): ReactElement | null {
  const {t} = useTranslation('needsAttention');
  const navigation = useNavigation();
  const count = useAppSelector(state => state.queue.filter(isRefused).length);
  return count > 0 ? (
    <Banner
      tone="negative"
      message={t('banner', {count})}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  ) : null;
}
