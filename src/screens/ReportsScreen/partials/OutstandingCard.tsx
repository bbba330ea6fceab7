import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {OutstandingTotals} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Amount} from '../../../components/atoms/Amount';
import {DividedList} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {useNavigation} from '@react-navigation/native';

const ROWS = [
  {
    field: 'billsCentavos',
    labelKey: 'bills',
    icon: 'receipt-text-outline',
    tab: {screen: 'Bills', params: {type: 'bill'}},
  },
  {
    field: 'receivablesCentavos',
    labelKey: 'receivables',
    icon: 'cash-clock',
    tab: {screen: 'Bills', params: {type: 'receivable'}},
  },
  {
    field: 'loansOwedToSpaceCentavos',
    labelKey: 'loansToCollect',
    icon: 'hand-coin-outline',
    tab: {screen: 'Loans'},
  },
  {
    field: 'loansOwedBySpaceCentavos',
    labelKey: 'loansToRepay',
    icon: 'cash-refund',
    tab: {screen: 'Loans'},
  },
] as const;

export function OutstandingCard({
  outstanding,
}: {
  outstanding: OutstandingTotals;
}): ReactElement | null {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const rows = ROWS.filter(({field}) => outstanding[field] > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card testID="report-outstanding">
      <SectionHeader title={t('outstanding.title')} />
      <DividedList>
        {rows.map(({field, labelKey, icon, tab}) => (
          <ListRow
            key={field}
            icon={icon}
            title={t(`outstanding.${labelKey}`)}
            trailing={<Amount centavos={outstanding[field]} />}
            onPress={() => navigation.navigate('Tabs', tab)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
