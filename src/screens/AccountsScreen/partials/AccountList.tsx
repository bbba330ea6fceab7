import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Badge} from '../../../components/atoms/Badge';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Text} from '../../../components/atoms/Text';
import {CollapsibleList} from '../../../components/molecules/CollapsibleList';
import {ListCard} from '../../../components/molecules/ListCard';
import {ListRow} from '../../../components/molecules/ListRow';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {Stat} from '../../../components/molecules/Stat';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePendingAccountIds} from '../../../hooks/usePendingAccountIds';
import {getDisplayedBalance} from '../../../utils/accountBalances';
import {ACCOUNT_ICONS} from '../../../utils/accounts';
import {formatCentavos} from '../../../utils/money';
import {buildAccountsOverview, sumBalances} from '../mappers';

function AccountRow({account}: {account: Account}): ReactElement {
  const {t} = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const {spaceId} = useCurrentSpace();
  const isPending = usePendingAccountIds(spaceId).includes(account.id);
  const {state, centavos} = getDisplayedBalance(account);
  const kindName = t(`kinds.${account.kind}`);
  const isOverdrawn = state === 'overdrawn';
  const activeTone = account.kind === 'cash' ? 'positive' : 'brand';
  const tone = account.isArchived ? 'neutral' : activeTone;
  return (
    <ListRow
      icon={ACCOUNT_ICONS[account.kind]}
      iconTone={isOverdrawn ? 'negative' : tone}
      title={account.name}
      subtitle={kindName === account.name ? undefined : kindName}
      onPress={() =>
        navigation.navigate('AccountDetail', {accountId: account.id})
      }
      trailing={
        <>
          <Amount
            centavos={centavos}
            color={isOverdrawn ? 'negative' : 'text'}
          />
          {isOverdrawn ? (
            <Badge tone="negative" label={t('states.overdrawn')} />
          ) : null}
          {account.kind === 'credit' ? (
            <Text variant="caption" color="textMuted">
              {t(`states.${state}`)}
            </Text>
          ) : null}
          {isPending ? (
            <Badge tone="warning" label={t('common:pending')} />
          ) : null}
        </>
      }
    />
  );
}

function renderRow(account: Account): ReactElement {
  return <AccountRow key={account.id} account={account} />;
}

export function AccountList({accounts}: {accounts: Account[]}): ReactElement {
  const {t} = useTranslation('accounts');
  const {totalCentavos, owedCentavos, sections, archivedAccounts} =
    buildAccountsOverview(accounts);
  return (
    <>
      <HeroCard>
        <Stat
          label={t('total')}
          labelColor="accent"
          size="hero"
          centavos={totalCentavos}
          caption={
            owedCentavos > 0
              ? t('owedOnCards', {amount: formatCentavos(owedCentavos)})
              : undefined
          }
          testID="accounts-total"
        />
      </HeroCard>
      {sections.map(section => (
        <Fragment key={section.key}>
          <SectionHeader
            title={t(`sections.${section.key}`)}
            trailing={
              section.key !== 'credit' && section.accounts.length > 1 ? (
                <Amount
                  size="caption"
                  color="textMuted"
                  centavos={sumBalances(section.accounts)}
                />
              ) : null
            }
          />
          <ListCard>{section.accounts.map(renderRow)}</ListCard>
        </Fragment>
      ))}
      <CollapsibleList title={t('archived')}>
        {archivedAccounts.map(renderRow)}
      </CollapsibleList>
    </>
  );
}
