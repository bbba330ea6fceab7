import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCardItem} from '../../components/molecules/ListCard';
import {SearchField} from '../../components/molecules/SearchField';
import {CustomerRow} from '../../components/organisms/CustomerRow';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useBillOverview} from '../../hooks/useBillOverview';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useScreenListProps} from '../../hooks/useScreenListProps';
import {buildCustomerKey} from '../../utils/bills';

export function CustomersScreen(): ReactElement {
  const {t} = useTranslation(['bills', 'common']);
  const {today} = useCurrentSpace();
  const query = useBillOverview();
  const listProps = useScreenListProps(query.refetch);
  const [search, setSearch] = useState('');
  const searchKey = buildCustomerKey(search);
  const customers = (query.currentData?.customers ?? []).filter(({name}) =>
    buildCustomerKey(name).includes(searchKey),
  );
  return (
    <StackScreen
      title={t('customers.title')}
      scrollable={false}
      toolbar={
        <SearchField
          value={search}
          onChangeText={setSearch}
          placeholder={t('customers.search')}
        />
      }>
      <FlatList
        {...listProps}
        data={customers}
        keyExtractor={({name}) => name}
        renderItem={({item, index}) => (
          <ListCardItem index={index} itemCount={customers.length}>
            <CustomerRow customer={item} today={today} />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="account-search-outline"
                title={t(
                  searchKey
                    ? 'common:noMatches'
                    : 'types.receivable.emptyTitle',
                )}
              />
            )}
          </QueryState>
        }
      />
    </StackScreen>
  );
}
