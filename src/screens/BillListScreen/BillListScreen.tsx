import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useBillPagesInfiniteQuery} from '../../api/pagedApi';
import {EmptyState} from '../../components/molecules/EmptyState';
import {BillRow} from '../../components/organisms/BillRow';
import {PagedList} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import type {RootScreenProps} from '../../navigation/rootStack';
import {groupByDueDate} from '../../utils/billSections';

/** Every unpaid bill or receivable, or every paid and cancelled one. */
export function BillListScreen({
  route,
}: RootScreenProps<'BillList'>): ReactElement {
  const {t} = useTranslation('bills');
  const {type, isClosed} = route.params;
  const {spaceId, today} = useCurrentSpace();
  const query = useBillPagesInfiniteQuery({spaceId, type, isClosed});
  const bills = query.currentData?.pages.flatMap(page => page.bills) ?? [];
  const typeName = t(`types.${type}.plural`);
  return (
    <StackScreen
      title={isClosed ? t('closed.title') : typeName}
      scrollable={false}>
      <PagedList
        query={query}
        sections={
          isClosed
            ? [{key: type, title: typeName, data: bills}]
            : groupByDueDate(bills, today)
        }
        getKey={({entry}) => entry.id}
        renderRow={bill => <BillRow bill={bill} today={today} />}
        emptyState={
          <EmptyState
            icon="check-all"
            title={t(
              isClosed ? 'closed.emptyTitle' : `types.${type}.emptyTitle`,
            )}
            message={isClosed ? t('closed.emptyMessage') : undefined}
          />
        }
      />
    </StackScreen>
  );
}
