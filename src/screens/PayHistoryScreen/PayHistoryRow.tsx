import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useRestorePayDayMutation, type ClosedPayDay} from '../../api/generated';
import {Amount} from '../../components/atoms/Amount';
import {Avatar} from '../../components/atoms/Avatar';
import {Badge} from '../../components/atoms/Badge';
import {ListRow} from '../../components/molecules/ListRow';
import {useConfirmedRequest} from '../../hooks/useConfirmedRequest';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {formatCentavos} from '../../utils/money';
import {formatPayPeriod} from '../../utils/payPeriods';

/** A confirmed pay day opens its entry. A manager can make a skipped one due again. */
export function PayHistoryRow({payDay}: {payDay: ClosedPayDay}): ReactElement {
  const {t} = useTranslation('pay');
  const navigation = useNavigation();
  const {spaceId, today, canManage} = useCurrentSpace();
  const sendConfirmed = useConfirmedRequest();
  const [restorePayDay] = useRestorePayDayMutation();
  const {payRuleId, payDate, entryId, grossCentavos, deductionCentavos} =
    payDay;
  const {name, photoUrl} = payDay.person;
  const period = formatPayPeriod(payDay, today);
  const rowProps = {
    title: name,
    leading: <Avatar name={name} photoUrl={photoUrl} />,
  };

  function confirmRestore(): void {
    sendConfirmed(
      {
        title: t('restore.title'),
        message: t('restore.message', {name, period}),
        confirmLabel: t('restore.confirm'),
        isDestructive: false,
      },
      () => restorePayDay({spaceId, payRuleId, payDayRequest: {payDate}}),
    );
  }

  if (entryId === null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={period}
        trailing={<Badge tone="neutral" label={t('history.skipped')} />}
        onPress={canManage ? confirmRestore : undefined}
      />
    );
  }
  const deduction = t('history.deducted', {
    gross: formatCentavos(grossCentavos),
    deduction: formatCentavos(deductionCentavos),
  });
  return (
    <ListRow
      {...rowProps}
      subtitle={deductionCentavos > 0 ? `${period}\n${deduction}` : period}
      trailing={<Amount centavos={grossCentavos - deductionCentavos} />}
      onPress={() => navigation.navigate('EntryDetail', {entryId})}
    />
  );
}
