import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DuePayDay} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import {AmountLine} from '../../../components/molecules/AmountLine';
import {formatPercent} from '../../../utils/percent';

/** The pay before any deduction, under the sales that it is a share of. */
export function PayCalculation({payDay}: {payDay: DuePayDay}): ReactElement {
  const {t} = useTranslation('pay');
  const {salesBase, grossCentavos, terms} = payDay;
  if (!salesBase) {
    return <AmountLine label={t('card.pay')} centavos={grossCentavos} />;
  }
  const {periodCentavos, carriedCentavos} = salesBase;
  return (
    <Column gap="sm">
      <AmountLine
        isMuted
        label={t('card.periodSales')}
        centavos={periodCentavos}
      />
      {carriedCentavos === 0 ? null : (
        <AmountLine
          isMuted
          signed
          label={t(
            carriedCentavos > 0 ? 'card.lateSales' : 'card.reversedSales',
          )}
          centavos={carriedCentavos}
        />
      )}
      <AmountLine
        label={t('card.sharePay', {percent: formatPercent(terms.value)})}
        centavos={grossCentavos}
      />
    </Column>
  );
}
