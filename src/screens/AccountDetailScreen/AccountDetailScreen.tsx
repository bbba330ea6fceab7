import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/atoms/IconButton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingAccountIds} from '../../hooks/usePendingAccountIds';
import type {RootScreenProps} from '../../navigation/rootStack';
import {AccountHistory} from './partials/AccountHistory';
import {EditAccountSheet} from './partials/EditAccountSheet';

export function AccountDetailScreen({
  route: {params},
}: RootScreenProps<'AccountDetail'>): ReactElement {
  const {t} = useTranslation('accounts');
  const {spaceId, canManage} = useCurrentSpace();
  const query = useAccounts(spaceId);
  const isPending = usePendingAccountIds(spaceId).includes(params.accountId);
  const [isEditing, setIsEditing] = useState(false);
  const account = query.allAccounts.find(({id}) => id === params.accountId);

  if (!account) {
    return (
      <StackScreen title={t('title')}>
        <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
          {() => <EmptyState icon="wallet-outline" title={t('notFound')} />}
        </QueryState>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={account.name}
      scrollable={false}
      actions={
        canManage && !isPending ? (
          <IconButton
            icon="pencil-outline"
            label={t('edit.title')}
            onPress={() => setIsEditing(true)}
          />
        ) : null
      }>
      <AccountHistory account={account} isPending={isPending} />
      <EditAccountSheet
        visible={isEditing}
        account={account}
        onClose={() => setIsEditing(false)}
      />
    </StackScreen>
  );
}
