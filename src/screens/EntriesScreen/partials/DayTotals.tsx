import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/atoms/Amount';
import {Row} from '../../../components/atoms/Row';
import type {EntryDay} from '../mappers';

export function DayTotals({day}: {day: EntryDay}): ReactElement {
  return (
    <Row wrap justify="flex-end" style={styles.totals}>
      {day.earnedCentavos === 0 ? null : (
        <Amount signed size="caption" centavos={day.earnedCentavos} />
      )}
      {day.spentCentavos === 0 ? null : (
        <Amount signed size="caption" centavos={-day.spentCentavos} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: {flex: 1, minWidth: '40%', columnGap: 8},
});
