import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SpendingLimit} from '../../api/generated';
import type {ColorName} from '../../constants/colors';
import {spacing} from '../../constants/dimensions';
import {formatCentavos} from '../../utils/money';
import {getLimitState, type LimitState} from '../../utils/spendingLimits';
import {ProgressBar} from '../atoms/ProgressBar';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

const STATE_COLORS: Record<LimitState, {bar: ColorName; text: ColorName}> = {
  within: {bar: 'link', text: 'textMuted'},
  near: {bar: 'warningFill', text: 'warning'},
  over: {bar: 'negative', text: 'negative'},
};

interface SpendingLimitRowProps {
  limit: SpendingLimit;
  onPress: () => void;
}

export function SpendingLimitRow({
  limit,
  onPress,
}: SpendingLimitRowProps): ReactElement {
  const {t} = useTranslation('reports');
  const {categoryName, spentCentavos, limitCentavos} = limit;
  const state = getLimitState(limit);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="bodyStrong">{categoryName}</Text>
        <Text variant="caption" color="textMuted">
          {t('limits.progress', {
            spent: formatCentavos(spentCentavos),
            limit: formatCentavos(limitCentavos),
          })}
        </Text>
      </Row>
      <ProgressBar
        value={spentCentavos}
        max={limitCentavos}
        label={categoryName}
        color={STATE_COLORS[state].bar}
      />
      <Text variant="caption" color={STATE_COLORS[state].text}>
        {t(`limits.states.${state}`, {
          amount: formatCentavos(Math.abs(limitCentavos - spentCentavos)),
        })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm, paddingVertical: spacing.md},
});
