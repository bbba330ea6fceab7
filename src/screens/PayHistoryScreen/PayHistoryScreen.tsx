import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ClosedPayDay} from '../../api/generated';
import {usePayHistoryPagesInfiniteQuery} from '../../api/pagedApi';
import {EmptyState} from '../../components/molecules/EmptyState';
import {
  PagedList,
  type PagedSection,
} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {formatMonth, getMonth} from '../../utils/dates';
import {getPayDayKey} from '../../utils/payPeriods';
import {PayHistoryRow} from './PayHistoryRow';

function groupByMonth(payDays: ClosedPayDay[]): PagedSection<ClosedPayDay>[] {
  const months = new Set(payDays.map(({payDate}) => getMonth(payDate)));
  return [...months].map(month => ({
    key: month,
    title: formatMonth(month),
    data: payDays.filter(({payDate}) => getMonth(payDate) === month),
  }));
}

export function PayHistoryScreen(): ReactElement {
  const {t} = useTranslation('pay');
  const {spaceId} = useCurrentSpace();
  const query = usePayHistoryPagesInfiniteQuery({spaceId});
  const payDays = query.currentData?.pages.flatMap(page => page.items) ?? [];
  return (
    <StackScreen title={t('history.title')} scrollable={false}>
      <PagedList
        query={query}
        sections={groupByMonth(payDays)}
        getKey={getPayDayKey}
        renderRow={payDay => <PayHistoryRow payDay={payDay} />}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title={t('history.empty')}
          />
        }
      />
    </StackScreen>
  );
}
