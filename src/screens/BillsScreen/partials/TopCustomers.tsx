import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListCard} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {CustomerRow} from '../../../components/organisms/CustomerRow';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {ListedCustomer} from '../../../store/queue/pendingBills';

const TOP_CUSTOMER_COUNT = 3;

export function TopCustomers({
  customers,
}: {
  customers: ListedCustomer[];
}): ReactElement | null {
  const {t} = useTranslation(['bills', 'common']);
  const navigation = useNavigation();
  const {today} = useCurrentSpace();
  if (customers.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('common:seeAll'),
    accessibilityLabel: t('customers.seeAll'),
    onPress: () => navigation.navigate('Customers'),
  };
  return (
    <>
      <SectionHeader
        title={t('customers.title')}
        action={
          customers.length > TOP_CUSTOMER_COUNT ? seeAllAction : undefined
        }
      />
      <ListCard>
        {customers.slice(0, TOP_CUSTOMER_COUNT).map(customer => (
          <CustomerRow key={customer.name} customer={customer} today={today} />
        ))}
      </ListCard>
    </>
  );
}
