import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {LoanItem} from '../../api/generated';
import {IconButton} from '../../components/atoms/IconButton';
import {Text} from '../../components/atoms/Text';
import {PagedList} from '../../components/organisms/PagedList';
import {StackScreen} from '../../components/templates/StackScreen';
import type {RootScreenProps} from '../../navigation/rootStack';
import {namePair} from '../../utils/loanWording';
import {countHiddenLoans, hasBothDirections} from './mappers';
import {BalanceCard} from './partials/BalanceCard';
import {HistoryRow} from './partials/HistoryRow';
import {LoanItemSheet} from './partials/LoanItemSheet';
import {OpenLoans} from './partials/OpenLoans';
import {PairActions} from './partials/PairActions';
import {usePersonLoansScreen} from './usePersonLoansScreen';
import {useShareStatement} from './useShareStatement';

export function PersonLoansScreen({
  route: {params},
}: RootScreenProps<'PersonLoans'>): ReactElement {
  const {t} = useTranslation('loans');
  const {query, pair, firstPage, openLoans, history, refresh, openEditor} =
    usePersonLoansScreen(params);
  const shareStatement = useShareStatement();
  const [selectedItem, setSelectedItem] = useState<LoanItem | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const namesDebt = hasBothDirections(history);

  function openItem(item: LoanItem): void {
    setSelectedItem(item);
    setIsSheetOpen(true);
  }

  return (
    <StackScreen
      title={pair ? namePair(pair) : t('title')}
      scrollable={false}
      actions={
        firstPage && (
          <IconButton
            icon="share-variant-outline"
            label={t('statement.share')}
            onPress={() => shareStatement(firstPage)}
          />
        )
      }>
      <PagedList
        query={query}
        onRefresh={refresh}
        sections={
          history.length > 0
            ? [{key: 'history', title: t('person.history'), data: history}]
            : []
        }
        getKey={({entry}) => entry.id}
        renderRow={item => (
          <HistoryRow
            item={item}
            namesDebt={namesDebt}
            onPress={() => openItem(item)}
          />
        )}
        header={
          pair && (
            <>
              <BalanceCard
                pair={pair}
                onRecordRepayment={debt => openEditor('RepaymentEditor', debt)}
              />
              <PairActions
                pair={pair}
                hasPendingEntries={history.some(({entry}) => entry.isPending)}
                onRecordRepayment={debt => openEditor('RepaymentEditor', debt)}
                onAddLoan={debt => openEditor('LoanEditor', debt)}
              />
              <OpenLoans
                loans={openLoans}
                hiddenCount={firstPage ? countHiddenLoans(firstPage) : 0}
                onPressLoan={openItem}
              />
            </>
          )
        }
        emptyState={
          <Text color="textMuted" align="center">
            {t('person.noHistory')}
          </Text>
        }
      />
      {pair && selectedItem ? (
        <LoanItemSheet
          visible={isSheetOpen}
          pair={pair}
          item={selectedItem}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </StackScreen>
  );
}
