import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ListEntriesApiResponse} from '../../../api/generated';
import {Divider} from '../../../components/atoms/Divider';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Stat} from '../../../components/molecules/Stat';
import {formatCentavos} from '../../../utils/money';

interface TotalsCardProps {
  totals: NonNullable<ListEntriesApiResponse['totals']>;
}

export function TotalsCard({totals}: TotalsCardProps): ReactElement {
  const {t} = useTranslation('history');
  return (
    <HeroCard gap="sm" testID="filter-totals">
      <Row gap="lg" align="flex-end">
        <Stat
          fill
          label={t('totals.sales')}
          labelColor="accent"
          centavos={totals.salesCentavos}
        />
        <Divider vertical />
        <Stat
          fill
          label={t('totals.expenses')}
          centavos={totals.expensesCentavos}
        />
      </Row>
      {totals.incomeCentavos === 0 ? null : (
        <Text variant="caption" color="textMuted">
          {t('totals.income', {amount: formatCentavos(totals.incomeCentavos)})}
        </Text>
      )}
    </HeroCard>
  );
}
