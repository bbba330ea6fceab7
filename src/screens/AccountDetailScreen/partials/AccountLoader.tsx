import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Account} from '../../../api/generated';
import {EmptyState} from '../../../components/molecules/EmptyState';
import {ListSkeleton} from '../../../components/molecules/ListSkeleton';
import {QueryState} from '../../../components/organisms/QueryState';
import {StackScreen} from '../../../components/templates/StackScreen';
import {useAccounts} from '../../../hooks/useAccounts';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';

interface AccountLoaderProps {
  accountId: string;
  children: (account: Account) => ReactElement;
}

/** Renders the screen of one account, or its loading, error or not-found state. */
export function AccountLoader({
  accountId,
  children,
}: AccountLoaderProps): ReactElement {
  const {t} = useTranslation('accounts');
  const query = useAccounts(useCurrentSpace().spaceId);
  const account = query.allAccounts.find(({id}) => id === accountId);
  return account ? (
    children(account)
  ) : (
    <StackScreen title={t('title')}>
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {() => <EmptyState icon="wallet-outline" title={t('notFound')} />}
      </QueryState>
    </StackScreen>
  );
}
