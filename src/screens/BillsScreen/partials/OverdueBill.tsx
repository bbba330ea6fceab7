import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/atoms/Button';
import {Column} from '../../../components/atoms/Column';
import {ProgressBar} from '../../../components/atoms/ProgressBar';
import {BillRow} from '../../../components/organisms/BillRow';
import {spacing} from '../../../constants/dimensions';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import type {ListedBill} from '../../../store/queue/pendingBills';
import {toPaymentTarget} from '../../../utils/bills';

export function OverdueBill({bill}: {bill: ListedBill}): ReactElement {
  const {t} = useTranslation('bills');
  const navigation = useNavigation();
  const {canAdd, today} = useCurrentSpace();
  const {entry} = bill;
  const hasPayments = entry.paidCentavos > 0;
  return (
    <Column>
      <BillRow bill={bill} today={today} />
      {hasPayments || canAdd ? (
        <Column gap="md" style={styles.footer}>
          {hasPayments ? (
            <ProgressBar
              value={entry.paidCentavos}
              max={entry.amountCentavos}
              label={t('progress')}
            />
          ) : null}
          {canAdd ? (
            <Button
              size="small"
              variant="secondary"
              label={t('payment.record')}
              accessibilityLabel={t('payment.recordFor', {note: entry.note})}
              onPress={() =>
                navigation.navigate('PaymentEditor', {
                  target: toPaymentTarget(entry),
                })
              }
            />
          ) : null}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({footer: {paddingBottom: spacing.md}});
