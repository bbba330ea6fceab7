import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCancelBillMutation} from '../../../api/generated';
import {Badge} from '../../../components/atoms/Badge';
import {Button} from '../../../components/atoms/Button';
import {Card} from '../../../components/atoms/Card';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {Row} from '../../../components/atoms/Row';
import {Stat} from '../../../components/molecules/Stat';
import {showSnackbar} from '../../../components/organisms/Snackbar';
import {useConfirmedRequest} from '../../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {ListedEntry} from '../../../store/queue/pendingEntries';
import {describeDueStatus, toPaymentTarget} from '../../../utils/bills';
import {formatCentavos} from '../../../utils/money';

/** What is left of an unpaid bill or receivable, with Record payment and Cancel. */
export function UnpaidCard({entry}: {entry: ListedEntry}): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const {spaceId, canAdd, canManage, today} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const [cancelBill, {isLoading: isCancelling}] = useCancelBillMutation();
  const target = toPaymentTarget(entry);
  const {type, unpaidCentavos} = target;

  async function cancelUnpaidAmount(): Promise<void> {
    const confirmation = {
      title: t(`types.${type}.cancelTitle`),
      message: t(
        entry.paidCentavos > 0 ? 'cancel.partlyPaidMessage' : 'cancel.message',
        {
          amount: formatCentavos(unpaidCentavos),
        },
      ),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
    };
    if (
      await sendConfirmed(confirmation, () =>
        cancelBill({spaceId, entryId: entry.id}),
      )
    ) {
      showSnackbar({message: t(`types.${type}.cancelled`)});
    }
  }

  return (
    <Card gap="md">
      <Row gap="sm" align="flex-start">
        <Stat
          fill
          label={t(`types.${type}.unpaid`)}
          centavos={unpaidCentavos}
          testID="unpaid-amount"
        />
        {entry.dueDate ? (
          <Badge {...describeDueStatus(entry.dueDate, today)} />
        ) : null}
      </Row>
      {entry.paidCentavos > 0 ? (
        <ProgressBar
          value={entry.paidCentavos}
          max={entry.amountCentavos}
          label={t('progress')}
        />
      ) : null}
      {canAdd ? (
        <Button
          label={t('payment.record')}
          onPress={() => navigation.navigate('PaymentEditor', {target})}
        />
      ) : null}
      {canManage && !entry.isPending ? (
        <Button
          size="small"
          variant="text"
          label={t(`types.${type}.cancel`)}
          loading={isCancelling}
          onPress={cancelUnpaidAmount}
        />
      ) : null}
    </Card>
  );
}
