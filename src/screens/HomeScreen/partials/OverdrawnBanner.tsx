import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {Banner} from '../../../components/molecules/Banner';
import {formatCentavos} from '../../../utils/money';

export function OverdrawnBanner({account}: {account: Account}): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  return (
    <Banner
      tone="negative"
      message={t('overdrawn', {
        name: account.name,
        amount: formatCentavos(-account.balanceCentavos),
      })}
      onPress={() =>
        navigation.navigate('AccountDetail', {accountId: account.id})
      }
    />
  );
}
