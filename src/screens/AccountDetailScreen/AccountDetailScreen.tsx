import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/atoms/IconButton';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingAccountIds} from '../../hooks/usePendingAccountIds';
import type {RootScreenProps} from '../../navigation/rootStack';
import {AccountHistory} from './partials/AccountHistory';
import {AccountLoader} from './partials/AccountLoader';
import {EditAccountSheet} from './partials/EditAccountSheet';

export function AccountDetailScreen({
  route: {params},
}: RootScreenProps<'AccountDetail'>): ReactElement {
  const {t} = useTranslation('accounts');
  const {spaceId, canManage} = useCurrentSpace();
  const isPending = usePendingAccountIds(spaceId).includes(params.accountId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <AccountLoader accountId={params.accountId}>
      {account => (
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
      )}
    </AccountLoader>
  );
}
