import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetShareableProfitQuery} from '../../api/generated';
import {useProfitSharePagesInfiniteQuery} from '../../api/pagedApi';
import {Skeleton} from '../../components/atoms/Skeleton';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCard} from '../../components/molecules/ListCard';
import {MonthStepper} from '../../components/molecules/MonthStepper';
import {BalanceCountSheet} from '../../components/organisms/BalanceCountSheet';
import {EntryRow} from '../../components/organisms/EntryRow';
import {PagedList} from '../../components/organisms/PagedList';
import {QueryState} from '../../components/organisms/QueryState';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {usePendingEntries} from '../../hooks/usePendingEntries';
import {useRefreshSpace} from '../../hooks/useRefreshSpace';
import {useReverseEntry} from '../../hooks/useReverseEntry';
import {getMonth} from '../../utils/dates';
import {ProfitShareItem} from './partials/ProfitShareItem';
import {ShareableProfitCard} from './partials/ShareableProfitCard';

export function ProfitSharesScreen(): ReactElement {
  const {t} = useTranslation(['profitShare', 'navigation']);
  const {spaceId, today, canManage} = useCurrentSpace();
  const [month, setMonth] = useState(getMonth(today));
  const profitQuery = useGetShareableProfitQuery({spaceId, month});
  const query = useProfitSharePagesInfiniteQuery({spaceId});
  const {reverseEntry, balanceCountSheet} = useReverseEntry();
  const shares = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const pendingShares = usePendingEntries().filter(
    ({type}) => type === 'profit_share',
  );
  const header = (
    <>
      <MonthStepper
        month={month}
        maxMonth={getMonth(today)}
        onChange={setMonth}
      />
      <QueryState query={profitQuery} skeleton={<Skeleton height={200} />}>
        {profit => <ShareableProfitCard profit={profit} />}
      </QueryState>
      {pendingShares.length > 0 ? (
        <ListCard>
          {pendingShares.map(entry => (
            <EntryRow key={entry.id} entry={entry} today={today} />
          ))}
        </ListCard>
      ) : null}
    </>
  );
  return (
    <StackScreen title={t('navigation:menu.profitShare')} scrollable={false}>
      <PagedList
        query={query}
        onRefresh={useRefreshSpace()}
        header={header}
        sections={[{key: 'shares', title: t('pastShares'), data: shares}]}
        getKey={share => share.id}
        renderRow={share => (
          <ProfitShareItem
            share={share}
            onReverse={canManage ? reverseEntry : undefined}
          />
        )}
        emptyState={
          pendingShares.length === 0 ? (
            <EmptyState
              icon="chart-pie-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : null
        }
      />
      {balanceCountSheet ? <BalanceCountSheet {...balanceCountSheet} /> : null}
    </StackScreen>
  );
}
