import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-chart-kit/v2';
import type {MonthReport} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {chartColors} from '../../../constants/colors';
import {formatCentavos} from '../../../utils/money';
import {
  buildTrendPoints,
  formatAxisCentavos,
  hasProfitActivity,
} from '../mappers';
import {useChartTheme} from '../useChartTheme';
import {ColorKey} from './ColorKey';

const CHART_HEIGHT = 190;
const [MONEY_OUT_COLOR, MONEY_IN_COLOR] = chartColors;

export function TrendCard({
  report,
}: {
  report: MonthReport;
}): ReactElement | null {
  const {t} = useTranslation('reports');
  const chartTheme = useChartTheme();
  const [width, setWidth] = useState(0);
  if (![report, ...report.previousMonths].some(hasProfitActivity)) {
    return null;
  }
  const points = buildTrendPoints(report);
  const description = points
    .map(point =>
      t('trend.point', {
        month: point.label,
        moneyIn: formatCentavos(point.moneyInCentavos),
        moneyOut: formatCentavos(point.moneyOutCentavos),
      }),
    )
    .join(' ');
  return (
    <Card gap="sm">
      <SectionHeader title={t('trend.title')} />
      <Row wrap gap="sm">
        <ColorKey color={MONEY_IN_COLOR} />
        <Text variant="caption" color="textMuted">
          {t('trend.moneyIn')}
        </Text>
        <ColorKey color={MONEY_OUT_COLOR} />
        <Text variant="caption" color="textMuted">
          {t('trend.moneyOut')}
        </Text>
      </Row>
      <View
        style={styles.chart}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 ? (
          <BarChart
            data={points}
            xKey="label"
            series={[
              {yKey: 'moneyInCentavos', color: MONEY_IN_COLOR},
              {yKey: 'moneyOutCentavos', color: MONEY_OUT_COLOR},
            ]}
            width={width}
            height={CHART_HEIGHT}
            barRadius={4}
            yTickCount={4}
            labelStrategy="show"
            legend={false}
            formatYLabel={formatAxisCentavos}
            theme={chartTheme}
            accessibilityLabel={description}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({chart: {height: CHART_HEIGHT}});
