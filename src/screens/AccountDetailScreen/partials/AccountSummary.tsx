import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {Button} from '../../../components/atoms/Button';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Banner} from '../../../components/molecules/Banner';
import {Stat} from '../../../components/molecules/Stat';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {getDisplayedBalance} from '../../../utils/accountBalances';
import {formatDate} from '../../../utils/dates';

export interface AccountSummaryProps {
  account: Account;
  /** True while only this device has the account. */
  isPending: boolean;
}

export function AccountSummary({
  account,
  isPending,
}: AccountSummaryProps): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const {today, canManage} = useCurrentSpace();
  const {state, centavos} = getDisplayedBalance(account);
  return (
    <>
      <HeroCard>
        <Stat
          label={t(`states.${state}`)}
          labelColor="accent"
          size="hero"
          centavos={centavos}
          color={state === 'overdrawn' ? 'negative' : 'text'}
          caption={t('lastCount', {
            kind: t(`kinds.${account.kind}`),
            date: formatDate(account.lastCountDate, today),
          })}
          testID="account-balance"
        />
      </HeroCard>
      {state === 'overdrawn' ? (
        <Banner tone="negative" message={t('notices.overdrawn')} />
      ) : null}
      {isPending ? (
        <Banner tone="warning" message={t('notices.pending')} />
      ) : null}
      {account.isArchived ? (
        <Banner icon="archive-outline" message={t('notices.archived')} />
      ) : null}
      {canManage && !account.isArchived ? (
        <Button
          variant={state === 'overdrawn' ? 'primary' : 'secondary'}
          icon="scale-balance"
          label={t('correction.title')}
          onPress={() =>
            navigation.navigate('CorrectBalance', {accountId: account.id})
          }
        />
      ) : null}
    </>
  );
}
