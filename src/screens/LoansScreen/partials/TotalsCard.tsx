import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LoanTotals} from '../../../api/generated';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Row} from '../../../components/atoms/Row';
import {Stat} from '../../../components/molecules/Stat';
import {useTheme} from '../../../hooks/useTheme';
import type {LoansViewModel} from '../mappers';

interface TotalsCardProps {
  totals: LoanTotals;
  labels: LoansViewModel['labels'];
}

export function TotalsCard({totals, labels}: TotalsCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <HeroCard>
      <Row gap="md" align="flex-end">
        <Stat
          size="large"
          fill
          label={labels.owedToSpace}
          labelColor="accent"
          centavos={totals.owedToSpaceCentavos}
          testID="owed-to-space"
        />
        <View
          style={[styles.separator, {backgroundColor: colors.onBrandMuted}]}
        />
        <Stat
          size="large"
          fill
          label={labels.owedBySpace}
          centavos={totals.owedBySpaceCentavos}
          testID="owed-by-space"
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  separator: {alignSelf: 'stretch', width: 1, opacity: 0.3},
});
