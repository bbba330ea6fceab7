import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Amount, type AmountProps} from '../atoms/Amount';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

interface AmountLineProps extends AmountProps {
  label: string;
  /** Marks a figure that only explains another line. */
  isMuted?: boolean;
}

/** One line of a calculation: its label and its amount. */
export function AmountLine({
  label,
  isMuted,
  ...amountProps
}: AmountLineProps): ReactElement {
  const color = isMuted ? 'textMuted' : 'text';
  return (
    <Row gap="md">
      <Text fill color={color} style={styles.label}>
        {label}
      </Text>
      <Amount color={color} {...amountProps} />
    </Row>
  );
}

// A long amount shrinks before the label's words break.
const styles = StyleSheet.create({label: {minWidth: '40%'}});
