import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAccountHistoryPagesInfiniteQuery} from '../../../api/pagedApi';
import {Amount} from '../../../components/atoms/Amount';
import {ListRow} from '../../../components/molecules/ListRow';
import {EntryRow} from '../../../components/organisms/EntryRow';
import {PagedList} from '../../../components/organisms/PagedList';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {usePendingEntries} from '../../../hooks/usePendingEntries';
import {useRefreshSpace} from '../../../hooks/useRefreshSpace';
import {formatRelativeDate} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {buildHistoryRows, type HistoryRow} from '../mappers';
import {AccountSummary, type AccountSummaryProps} from './AccountSummary';

export function AccountHistory({
  account,
  isPending,
}: AccountSummaryProps): ReactElement {
  const {t} = useTranslation('accounts');
  const {spaceId, today, isGroup} = useCurrentSpace();
  const navigation = useNavigation();
  const refreshSpace = useRefreshSpace();
  const query = useAccountHistoryPagesInfiniteQuery(
    isPending ? skipToken : {spaceId, accountId: account.id},
  );
  // A pending account has no history on the server to wait for.
  const pages = isPending ? [] : query.currentData?.pages;
  const rows = buildHistoryRows(account, usePendingEntries(), pages);

  function renderRow(row: HistoryRow): ReactElement {
    if (row.kind === 'opening') {
      return (
        <ListRow
          icon="flag-outline"
          title={t('openingBalance')}
          subtitle={formatRelativeDate(account.openingDate, today)}
          trailing={<Amount centavos={account.openingBalanceCentavos} />}
        />
      );
    }
    const {entry, netCentavos, balanceCentavos} = row;
    return (
      <EntryRow
        entry={entry}
        today={today}
        showsAuthor={isGroup}
        signedCentavos={netCentavos}
        onPress={() =>
          navigation.navigate('EntryDetail', {
            entryId: entry.id,
            summary: entry,
          })
        }
        caption={
          balanceCentavos === undefined
            ? undefined
            : formatCentavos(balanceCentavos)
        }
      />
    );
  }

  return (
    <PagedList
      query={{...query, currentData: pages}}
      onRefresh={refreshSpace}
      header={<AccountSummary account={account} isPending={isPending} />}
      sections={[{key: 'history', title: t('history'), data: rows}]}
      getKey={row => (row.kind === 'entry' ? row.entry.id : row.kind)}
      renderRow={renderRow}
    />
  );
}
