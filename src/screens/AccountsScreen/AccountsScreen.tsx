import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/atoms/Button';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {AccountList} from './partials/AccountList';

export function AccountsScreen({
  navigation,
}: RootScreenProps<'Accounts'>): ReactElement {
  const {t} = useTranslation('accounts');
  const {spaceId, canManage} = useCurrentSpace();
  const query = useAccounts(spaceId);
  const refreshSpace = useRefreshSpace();
  const addAction = canManage
    ? {label: t('add'), onPress: () => navigation.navigate('AccountEditor')}
    : undefined;

  return (
    <StackScreen
      title={t('title')}
      onRefresh={refreshSpace}
      footer={
        addAction && query.allAccounts.length > 0 ? (
          <Button icon="plus" {...addAction} />
        ) : null
      }>
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {accounts =>
          accounts.length > 0 ? (
            <AccountList accounts={accounts} />
          ) : (
            <EmptyState
              icon="cash"
              sideIcons={['bank-outline', 'cellphone']}
              title={t('empty.title')}
              message={t(canManage ? 'empty.manager' : 'empty.member')}
              action={addAction}
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
}
