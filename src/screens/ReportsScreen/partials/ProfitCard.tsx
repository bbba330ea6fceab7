import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MonthReport} from '../../../api/generated';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Row} from '../../../components/atoms/Row';
import {Stat} from '../../../components/molecules/Stat';
import {describeProfitChange} from '../mappers';

export function ProfitCard({report}: {report: MonthReport}): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <HeroCard gap="md">
      <Stat
        label={t(report.profitCentavos < 0 ? 'profit.loss' : 'profit.title')}
        labelColor="accent"
        size="hero"
        centavos={report.profitCentavos}
        caption={describeProfitChange(report)}
        testID="report-profit"
      />
      <Row gap="md" align="flex-start">
        <Stat
          fill
          size="body"
          label={t('profit.totalSales')}
          centavos={report.salesCentavos}
          testID="report-sales"
        />
        <Stat
          fill
          size="body"
          label={t('profit.totalExpenses')}
          centavos={report.totalExpensesCentavos}
          testID="report-expenses"
        />
      </Row>
    </HeroCard>
  );
}
