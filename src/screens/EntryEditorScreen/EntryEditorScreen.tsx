import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components/molecules/EmptyState';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useAccounts} from '../../hooks/useAccounts';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {EntryFormScreen} from './partials/EntryFormScreen';

export function EntryEditorScreen({
  route: {params = {}},
}: RootScreenProps<'EntryEditor'>): ReactElement {
  const {t} = useTranslation('entryEditor');
  const {space, canAdd} = useCurrentSpace();
  const accountsQuery = useAccounts(space.id);
  const type =
    params.type ?? (space.purpose === 'business' ? 'sale' : 'expense');

  // The form's initial values need the accounts.
  if (canAdd && accountsQuery.currentData) {
    return (
      <EntryFormScreen key={space.id} initialType={type} params={params} />
    );
  }
  return (
    <StackScreen title={t(`types.${type}.title`)} dismissIcon="close">
      <QueryState query={accountsQuery}>
        {() => (
          <EmptyState
            icon="eye-outline"
            title={t('readOnly.title')}
            message={t('readOnly.message')}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
