import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DuePayDay} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Text} from '../../../components/atoms/Text';
import {AmountLine} from '../../../components/molecules/AmountLine';
import {LaterPayDates} from './LaterPayDates';
import {PayCalculation} from './PayCalculation';
import {PayDayHeader} from './PayDayHeader';

/** A due pay day as the payee sees it when they are not a manager. */
export function OwnPayDayCard({payDay}: {payDay: DuePayDay}): ReactElement {
  const {t} = useTranslation('pay');
  const hasDebt = payDay.debtCentavos > 0;
  return (
    <Card gap="md">
      <PayDayHeader payDay={payDay} title={t('own.title')} />
      <PayCalculation payDay={payDay} />
      {hasDebt ? (
        <AmountLine
          isMuted
          label={t('own.debt')}
          centavos={payDay.debtCentavos}
        />
      ) : null}
      <LaterPayDates dates={payDay.laterPayDates} />
      <Text variant="caption" color="textMuted">
        {t(hasDebt ? 'own.waitingWithDebt' : 'own.waiting')}
      </Text>
    </Card>
  );
}
