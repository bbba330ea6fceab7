import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanOverview} from '../../api/generated';
import {Card} from '../../components/atoms/Card';
import {Text} from '../../components/atoms/Text';
import {CollapsibleList} from '../../components/molecules/CollapsibleList';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCard} from '../../components/molecules/ListCard';
import {ListSkeleton} from '../../components/molecules/ListSkeleton';
import {SectionHeader} from '../../components/molecules/SectionHeader';
import {EntryRow} from '../../components/organisms/EntryRow';
import {QueryState} from '../../components/organisms/QueryState';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {TabScreen} from '../../navigation/TabScreen';
import type {PairRowModel} from './mappers';
import {PairRow} from './partials/PairRow';
import {TotalsCard} from './partials/TotalsCard';
import {useLoansScreen} from './useLoansScreen';

export function LoansScreen(): ReactElement {
  const {t} = useTranslation('loans');
  const {space, today} = useCurrentSpace();
  const {
    query,
    pendingEntries,
    buildViewModel,
    openPair,
    openEntry,
    openLoanEditor,
  } = useLoansScreen();
  const newLoanAction = openLoanEditor && {
    label: t('newLoan'),
    onPress: openLoanEditor,
  };

  function renderRow(row: PairRowModel): ReactElement {
    return <PairRow key={row.key} row={row} onPress={() => openPair(row)} />;
  }

  function renderSection(
    title: string,
    rows: PairRowModel[],
  ): ReactElement | null {
    return rows.length > 0 ? (
      <>
        <SectionHeader title={title} />
        <ListCard>{rows.map(renderRow)}</ListCard>
      </>
    ) : null;
  }

  function renderOverview(overview: LoanOverview): ReactElement {
    const {labels, spaceRows, memberRows, groupRows, settledRows} =
      buildViewModel(overview);
    if (
      [pendingEntries, spaceRows, memberRows, groupRows, settledRows].flat()
        .length === 0
    ) {
      return (
        <EmptyState
          icon="hand-coin-outline"
          sideIcons={['account-outline', 'cash-refund']}
          title={t('overview.emptyTitle')}
          message={t(
            newLoanAction
              ? 'overview.emptyMessage'
              : 'overview.emptyViewerMessage',
          )}
          action={newLoanAction}
        />
      );
    }
    return (
      <>
        <TotalsCard totals={overview.totals} labels={labels} />
        {pendingEntries.length > 0 ? (
          <>
            <SectionHeader title={t('overview.pending')} />
            <ListCard>
              {pendingEntries.map(entry => (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  today={today}
                  onPress={() => openEntry(entry)}
                />
              ))}
            </ListCard>
          </>
        ) : null}
        <SectionHeader title={labels.withSpace} action={newLoanAction} />
        {spaceRows.length > 0 ? (
          <ListCard>{spaceRows.map(renderRow)}</ListCard>
        ) : (
          <Card>
            <Text color="textMuted">{t('overview.nothingOpen')}</Text>
          </Card>
        )}
        {renderSection(t('overview.betweenMembers'), memberRows)}
        {renderSection(t('overview.inYourGroups'), groupRows)}
        <CollapsibleList key={space.id} title={t('overview.settled')}>
          {settledRows.map(renderRow)}
        </CollapsibleList>
      </>
    );
  }

  return (
    <TabScreen title={t('title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<ListSkeleton hasHero />}>
        {renderOverview}
      </QueryState>
    </TabScreen>
  );
}
