import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useListPayHistoryQuery} from '../../../api/generated';
import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getPayDayKey} from '../../../utils/payPeriods';
import {PayHistoryRow} from '../../PayHistoryScreen/PayHistoryRow';

const RECENT_PAY_DAY_COUNT = 5;

export function RecentPay(): ReactElement | null {
  const {t} = useTranslation(['pay', 'common']);
  const navigation = useNavigation();
  const {spaceId} = useCurrentSpace();
  const {currentData: history} = useListPayHistoryQuery({
    spaceId,
    limit: RECENT_PAY_DAY_COUNT,
  });
  if (!history || history.items.length === 0) {
    return null;
  }
  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate('PayHistory'),
  };
  return (
    <>
      <SectionHeader
        title={t('history.title')}
        action={history.nextCursor ? seeAll : undefined}
      />
      <ListCard>
        {history.items.map(payDay => (
          <PayHistoryRow key={getPayDayKey(payDay)} payDay={payDay} />
        ))}
      </ListCard>
    </>
  );
}
