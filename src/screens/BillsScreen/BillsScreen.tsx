import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {SegmentedControl} from '../../components/molecules/SegmentedControl';
import {QueryState} from '../../components/organisms/QueryState';
import {useBillOverview} from '../../hooks/useBillOverview';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import type {
  RootStackParamList,
  TabParamList,
} from '../../navigation/rootStack';
import {TabScreen} from '../../navigation/TabScreen';
import {PermissionBanner} from '../../notifications/PermissionBanner';
import {BILL_TYPES} from '../../utils/bills';
import {splitCentavosForDisplay} from '../../utils/money';
import {TopCustomers} from './partials/TopCustomers';
import {UnpaidBills} from './partials/UnpaidBills';

/** Omits ".00", so that both totals fit on one line. */
function formatTotal(centavos: number): string {
  const {whole, fraction} = splitCentavosForDisplay(centavos);
  return centavos % 100 === 0 ? whole : whole + fraction;
}

export function BillsScreen(): ReactElement {
  const {t} = useTranslation('bills');
  const navigation =
    useNavigation<NavigationProp<RootStackParamList & TabParamList, 'Bills'>>();
  const type =
    useRoute<RouteProp<TabParamList, 'Bills'>>().params?.type ?? 'bill';
  const query = useBillOverview();
  const options = BILL_TYPES.map(value => {
    const name = t(`types.${value}.tab`);
    const total = query.currentData?.[value].unpaidCentavos;
    return {value, label: total ? `${name} · ${formatTotal(total)}` : name};
  });
  return (
    <TabScreen title={t('title')} onRefresh={useRefreshSpace()}>
      <PermissionBanner />
      <SegmentedControl
        label={t('title')}
        options={options}
        value={type}
        onChange={value => navigation.setParams({type: value})}
      />
      <QueryState query={query}>
        {overview => (
          <>
            {type === 'receivable' ? (
              <TopCustomers customers={overview.customers} />
            ) : null}
            <UnpaidBills type={type} side={overview[type]} />
            <ListCard>
              <ListRow
                icon="autorenew"
                iconTone="neutral"
                title={t('repeating.title')}
                onPress={() => navigation.navigate('RepeatingBills')}
              />
              <ListRow
                icon="check-all"
                iconTone="neutral"
                title={t('closed.title')}
                onPress={() =>
                  navigation.navigate('BillList', {type, isClosed: true})
                }
              />
            </ListCard>
          </>
        )}
      </QueryState>
    </TabScreen>
  );
}
