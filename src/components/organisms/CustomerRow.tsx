import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListedCustomer} from '../../store/queue/pendingBills';
import {formatDate, type CalendarDate} from '../../utils/dates';
import {Amount} from '../atoms/Amount';
import {Avatar} from '../atoms/Avatar';
import {ListRow} from '../molecules/ListRow';

interface CustomerRowProps {
  customer: ListedCustomer;
  today: CalendarDate;
}

/** What one name owes. Opens the customer. */
export function CustomerRow({
  customer: {name, oldestDate, unpaidCentavos},
  today,
}: CustomerRowProps): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('customers.since', {date: formatDate(oldestDate, today)})}
      trailing={<Amount centavos={unpaidCentavos} />}
      onPress={() => navigation.navigate('Customer', {name})}
    />
  );
}
