import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetPayrollQuery, type Payroll} from '../../api/generated';
import {EmptyState} from '../../components/molecules/EmptyState';
import {PrivacyNote} from '../../components/molecules/PrivacyNote';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import {getPayDayKey} from '../../utils/payPeriods';
import {OwnPayDayCard} from './partials/OwnPayDayCard';
import {PayDayCard} from './partials/PayDayCard';
import {PayRuleList} from './partials/PayRuleList';
import {RecentPay} from './partials/RecentPay';
import {useDoubleTapGuard} from './useDoubleTapGuard';

function PayrollContent({payroll}: {payroll: Payroll}): ReactElement {
  const {t} = useTranslation('pay');
  const navigation = useNavigation();
  const {canManage} = useCurrentSpace();
  const addRule = (): void => navigation.navigate('PayRuleEditor', {});
  const acceptTap = useDoubleTapGuard();
  const audience = canManage ? 'manager' : 'member';
  return (
    <>
      {payroll.duePayDays.map(payDay =>
        canManage ? (
          <PayDayCard
            key={getPayDayKey(payDay)}
            payDay={payDay}
            acceptTap={acceptTap}
          />
        ) : (
          <OwnPayDayCard key={getPayDayKey(payDay)} payDay={payDay} />
        ),
      )}
      {payroll.rules.length > 0 ? (
        <PayRuleList
          rules={payroll.rules}
          onAdd={canManage ? addRule : undefined}
        />
      ) : (
        <EmptyState
          icon="calendar-check-outline"
          sideIcons={['account-outline', 'cash-multiple']}
          title={t(`empty.${audience}.title`)}
          message={t(`empty.${audience}.message`)}
          action={
            canManage
              ? {label: t('rules.addRule'), onPress: addRule}
              : undefined
          }
        />
      )}
      <RecentPay />
      <PrivacyNote message={t(`privacy.${audience}`)} />
    </>
  );
}

export function TeamPayScreen(): ReactElement {
  const {t} = useTranslation('navigation');
  const {spaceId} = useCurrentSpace();
  const query = useGetPayrollQuery({spaceId});
  return (
    <StackScreen title={t('menu.pay')} onRefresh={useRefreshSpace()}>
      <QueryState query={query}>
        {payroll => <PayrollContent payroll={payroll} />}
      </QueryState>
    </StackScreen>
  );
}
