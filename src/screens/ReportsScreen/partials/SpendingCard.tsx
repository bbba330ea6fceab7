import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DonutChart} from 'react-native-chart-kit/v2';
import type {MonthReport} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {Touchable} from '../../../components/atoms/Touchable';
import {DividedList} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {sizes} from '../../../constants/dimensions';
import type {EntryFilters} from '../../EntriesScreen/filters';
import {buildSpendingSlices} from '../mappers';
import {useChartTheme} from '../useChartTheme';
import {ColorKey} from './ColorKey';

const DONUT_SIZE = 196;

interface SpendingCardProps {
  report: MonthReport;
  onOpenEntries: (filter: EntryFilters) => void;
}

export function SpendingCard({
  report,
  onOpenEntries,
}: SpendingCardProps): ReactElement | null {
  const {t} = useTranslation('reports');
  const chartTheme = useChartTheme();
  const slices = buildSpendingSlices(report);
  if (slices.length === 0) {
    return null;
  }
  return (
    <Card testID="report-spending">
      <SectionHeader title={t('spending.title')} />
      <Column align="center" justify="center">
        <DonutChart
          data={slices}
          valueKey="amountCentavos"
          labelKey="label"
          colorKey="color"
          width={DONUT_SIZE}
          height={DONUT_SIZE}
          innerRadiusRatio={0.72}
          legend={false}
          sliceSeparator={slices.length > 1 && {width: 3}}
          theme={chartTheme}
          accessibilityLabel={t('spending.chartLabel')}
        />
        <Column align="center" style={styles.center}>
          <Text variant="caption" color="textMuted">
            {t('spending.spent')}
          </Text>
          <Amount centavos={report.totalExpensesCentavos} />
        </Column>
      </Column>
      <DividedList>
        {slices.map(slice => (
          <Touchable
            key={slice.key}
            onPress={() => onOpenEntries(slice.filter)}>
            <Row gap="sm" style={styles.row}>
              <ColorKey color={slice.color} />
              <Text fill numberOfLines={2}>
                {slice.label}
              </Text>
              <Amount centavos={slice.amountCentavos} />
              <Text
                variant="caption"
                color="textMuted"
                align="right"
                style={styles.percent}>
                {slice.percentLabel}
              </Text>
            </Row>
          </Touchable>
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  center: {position: 'absolute', width: DONUT_SIZE * 0.56},
  row: {minHeight: sizes.touchTarget},
  percent: {minWidth: 36, flexShrink: 0},
});
