import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/atoms/Card';
import {Skeleton} from '../../components/atoms/Skeleton';
import {MonthStepper} from '../../components/molecules/MonthStepper';
import {QueryState} from '../../components/organisms/QueryState';
import {TabScreen} from '../../navigation/TabScreen';
import {hasProfitActivity} from './mappers';
import {CashCard} from './partials/CashCard';
import {EmptyMonth} from './partials/EmptyMonth';
import {LimitsCard} from './partials/LimitsCard';
import {OutstandingCard} from './partials/OutstandingCard';
import {ProfitCard} from './partials/ProfitCard';
import {ProfitPartsCard} from './partials/ProfitPartsCard';
import {ShareButtons} from './partials/ShareButtons';
import {SpendingCard} from './partials/SpendingCard';
import {TrendCard} from './partials/TrendCard';
import {useReportsScreen} from './useReportsScreen';

const skeleton = [176, 84, 280].map(height => (
  <Skeleton key={height} height={height} />
));

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const {
    month,
    currentMonth,
    selectMonth,
    query,
    download,
    shareMonth,
    openEntries,
  } = useReportsScreen();
  return (
    <TabScreen title={t('title')} onRefresh={query.refetch}>
      <Card style={styles.monthCard}>
        <MonthStepper
          month={month}
          maxMonth={currentMonth}
          onChange={selectMonth}
        />
      </Card>
      <QueryState query={query} skeleton={skeleton}>
        {report => (
          <>
            <ProfitCard report={report} />
            <CashCard cash={report.cash} month={month} />
            {hasProfitActivity(report) ? null : (
              <EmptyMonth month={month} isCurrent={month === currentMonth} />
            )}
            <SpendingCard report={report} onOpenEntries={openEntries} />
            <LimitsCard limits={report.limits} onOpenEntries={openEntries} />
            <ProfitPartsCard report={report} />
            <TrendCard report={report} />
            <OutstandingCard outstanding={report.outstanding} />
            <ShareButtons download={download} onShare={shareMonth} />
          </>
        )}
      </QueryState>
    </TabScreen>
  );
}

const styles = StyleSheet.create({monthCard: {padding: 0}});
