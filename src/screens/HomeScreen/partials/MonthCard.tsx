import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Amount} from '../../../components/atoms/Amount';
import {Card} from '../../../components/atoms/Card';
import {Icon, type IconName} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import type {ColorName} from '../../../constants/colors';
import {spacing} from '../../../constants/dimensions';
import {formatCentavos} from '../../../utils/money';

interface MonthCardProps {
  label: string;
  centavos: number;
  caption?: string;
  icon: IconName;
  iconColor: ColorName;
  onPress: () => void;
  testID: string;
}

/** The accessibility label of a summary card. */
export function describeCard(
  label: string,
  centavos: number,
  caption?: string,
): string {
  return [label, formatCentavos(centavos), caption].filter(Boolean).join(', ');
}

export function MonthCard({
  label,
  centavos,
  caption,
  icon,
  iconColor,
  onPress,
  testID,
}: MonthCardProps): ReactElement {
  return (
    <Card
      fill
      gap="xxs"
      style={styles.card}
      accessibilityLabel={describeCard(label, centavos, caption)}
      onPress={onPress}>
      <Row align="flex-start">
        <Text fill variant="caption" color="textMuted">
          {label}
        </Text>
        <Icon name={icon} size={16} color={iconColor} />
      </Row>
      <Amount size="medium" centavos={centavos} testID={testID} />
      {caption ? (
        <Text variant="label" color="textMuted">
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md + spacing.xxs, paddingRight: spacing.md},
});
