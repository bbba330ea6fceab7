import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MonthReport} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {DividedList} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {formatMonth} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {hasProfitActivity} from '../mappers';
import {FigureRow} from './FigureRow';

const PARTS = [
  {labelKey: 'sales', field: 'salesCentavos', sign: 1},
  {labelKey: 'income', field: 'incomeCentavos', sign: 1},
  {labelKey: 'expenses', field: 'expensesCentavos', sign: -1},
  {labelKey: 'pay', field: 'payrollCentavos', sign: -1},
] as const;

export function ProfitPartsCard({
  report,
}: {
  report: MonthReport;
}): ReactElement | null {
  const {t} = useTranslation('reports');
  const previous = report.previousMonths.slice(-1).find(hasProfitActivity);
  const hasPaySettled = report.paySettledCentavos !== 0;
  if (!hasProfitActivity(report) && !hasPaySettled) {
    return null;
  }
  const parts = PARTS.filter(({field}) => report[field] || previous?.[field]);

  function describePrevious(
    field: (typeof PARTS)[number]['field'] | 'profitCentavos',
  ): string | undefined {
    return (
      previous &&
      t('comparison.previous', {
        amount: formatCentavos(previous[field]),
        month: formatMonth(previous.month, 'short'),
      })
    );
  }

  return (
    <Card testID="profit-parts">
      <SectionHeader title={t('profit.partsTitle')} />
      <DividedList>
        {parts.map(({labelKey, field, sign}) => (
          <FigureRow
            key={field}
            label={t(`profit.${labelKey}`)}
            caption={describePrevious(field)}
            centavos={sign * report[field]}
          />
        ))}
        <FigureRow
          isTotal
          label={t('profit.title')}
          caption={describePrevious('profitCentavos')}
          centavos={report.profitCentavos}
        />
        {hasPaySettled ? (
          <FigureRow
            label={t('profit.paySettled')}
            caption={t('profit.paySettledHint')}
            centavos={-report.paySettledCentavos}
          />
        ) : null}
        {hasPaySettled ? (
          <FigureRow
            isTotal
            label={t('profit.afterPaySettled')}
            centavos={report.profitAfterPaySettledCentavos}
          />
        ) : null}
      </DividedList>
    </Card>
  );
}
