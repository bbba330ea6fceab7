import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {DuePayDay} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Divider} from '../../../components/atoms/Divider';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {AmountLine} from '../../../components/molecules/AmountLine';
import {Banner} from '../../../components/molecules/Banner';
import {PostingSheets} from '../../../components/organisms/PostingSheets';
import {formatCentavos} from '../../../utils/money';
import {getMaxDeduction} from '../mappers';
import type {AcceptTap} from '../useDoubleTapGuard';
import {usePayDayCard, type PayDayCardModel} from '../usePayDayCard';
import {DeductionField} from './DeductionField';
import {LaterPayDates} from './LaterPayDates';
import {PayCalculation} from './PayCalculation';
import {PayDayHeader} from './PayDayHeader';
import {PaymentChips} from './PaymentChips';

interface PayDayProps {
  payDay: DuePayDay;
}

function PayDayForm({
  payDay,
  model,
}: PayDayProps & {model: PayDayCardModel}): ReactElement {
  const {t} = useTranslation('pay');
  const {form, posting, deductionCentavos} = model;
  const {grossCentavos, debtCentavos, payDate} = payDay;
  const {name} = payDay.person;
  const remainingDebt = debtCentavos - deductionCentavos;
  return (
    <>
      {debtCentavos > 0 ? (
        <DeductionField
          control={form.control}
          maxCentavos={getMaxDeduction(payDay)}
        />
      ) : null}
      <Divider />
      <Column gap="xxs">
        <AmountLine
          size="large"
          label={t('card.takeHome', {name})}
          centavos={grossCentavos - deductionCentavos}
          testID="take-home-pay"
        />
        {debtCentavos > 0 ? (
          <Text variant="caption" color="textMuted">
            {remainingDebt > 0
              ? t('card.willOwe', {name, amount: formatCentavos(remainingDebt)})
              : t('card.willOweNothing', {name})}
          </Text>
        ) : null}
      </Column>
      <PaymentChips
        control={form.control}
        payDate={payDate}
        needsAccount={deductionCentavos < grossCentavos}
      />
      {posting.errorMessage ? (
        <Banner tone="negative" message={posting.errorMessage} />
      ) : null}
      <Row gap="md">
        <Button
          variant="secondary"
          label={t('card.skip')}
          loading={model.isSkipping}
          onPress={model.skipPayDay}
        />
        <Button
          fill
          label={t('card.confirm')}
          loading={posting.isSubmitting}
          onPress={model.confirmPay}
        />
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        {t('card.visibility')}
      </Text>
    </>
  );
}

/** A due pay day that a manager confirms or skips. */
export function PayDayCard({
  payDay,
  acceptTap,
}: PayDayProps & {acceptTap: AcceptTap}): ReactElement {
  const {t} = useTranslation(['pay', 'common']);
  const model = usePayDayCard(payDay, acceptTap);
  const title = t('card.title', {name: payDay.person.name});
  if (model.confirmation) {
    const isSent = model.confirmation.status === 'acknowledged';
    return (
      <Card>
        <PayDayHeader
          payDay={payDay}
          title={title}
          badge={
            isSent
              ? {label: t('card.paid'), tone: 'positive'}
              : {label: t('common:pending'), tone: 'warning'}
          }
        />
      </Card>
    );
  }
  return (
    <Card gap="md" testID="pay-day-card">
      <PayDayHeader payDay={payDay} title={title} />
      <PayCalculation payDay={payDay} />
      {payDay.grossCentavos > 0 ? (
        <PayDayForm payDay={payDay} model={model} />
      ) : (
        <Button
          variant="secondary"
          label={t('card.skipUnpaid')}
          loading={model.isSkipping}
          onPress={model.skipPayDay}
        />
      )}
      <LaterPayDates dates={payDay.laterPayDates} />
      <PostingSheets posting={model.posting} />
    </Card>
  );
}
