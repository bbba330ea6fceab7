import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '../../components/atoms/Amount';
import {Avatar} from '../../components/atoms/Avatar';
import {Button} from '../../components/atoms/Button';
import {Card} from '../../components/atoms/Card';
import {Column} from '../../components/atoms/Column';
import {Text} from '../../components/atoms/Text';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCard} from '../../components/molecules/ListCard';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {BillRow} from '../../components/organisms/BillRow';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {getUnpaidCentavos} from '../../utils/bills';
import {formatCentavos, sumCentavos} from '../../utils/money';
import type {CustomerBalance} from './reminder';
import {useCustomerScreen} from './useCustomerScreen';

const AVATAR_SIZE = 64;

export function CustomerScreen({
  route,
}: RootScreenProps<'Customer'>): ReactElement {
  const {t} = useTranslation('bills');
  const {name} = route.params;
  const {canAdd, today} = useCurrentSpace();
  const {query, recordPayment, addReceivable, shareReminder} =
    useCustomerScreen(name);
  const addAction = canAdd
    ? {label: t('types.receivable.add'), onPress: addReceivable}
    : undefined;

  function renderBalance(balance: CustomerBalance): ReactElement {
    const {unpaidCentavos, debts} = balance;
    if (unpaidCentavos === 0) {
      return (
        <EmptyState
          icon="check-all"
          tone="positive"
          title={t('customers.settledTitle')}
          message={t('customers.settledMessage', {name})}
          action={addAction}
        />
      );
    }
    const unlistedCentavos =
      unpaidCentavos -
      sumCentavos(debts.map(({entry}) => getUnpaidCentavos(entry)));
    return (
      <>
        <Card>
          <Column align="center" gap="xs">
            <Avatar name={name} size={AVATAR_SIZE} />
            <Text variant="caption" color="textMuted" align="center">
              {t('customers.owes', {name})}
            </Text>
            <Amount
              size="hero"
              centavos={unpaidCentavos}
              testID="customer-balance"
            />
          </Column>
        </Card>
        {canAdd ? (
          <Button
            label={t('payment.record')}
            onPress={() => recordPayment(balance)}
          />
        ) : null}
        <Button
          variant="secondary"
          icon="message-text-outline"
          label={t('reminder.send')}
          onPress={() => shareReminder(balance)}
        />
        <SectionHeader title={t('customers.debts')} action={addAction} />
        {debts.length > 0 ? (
          <ListCard>
            {debts.map(bill => (
              <BillRow
                key={bill.entry.id}
                bill={bill}
                today={today}
                showsDate
              />
            ))}
          </ListCard>
        ) : null}
        <Text variant="caption" color="textMuted" align="center">
          {unlistedCentavos > 0
            ? t('customers.unlisted', {
                amount: formatCentavos(unlistedCentavos),
              })
            : t('customers.oldestFirst')}
        </Text>
      </>
    );
  }

  return (
    <StackScreen title={name} onRefresh={useRefreshSpace()}>
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {renderBalance}
      </QueryState>
    </StackScreen>
  );
}
