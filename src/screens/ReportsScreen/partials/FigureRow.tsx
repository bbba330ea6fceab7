import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Amount} from '../../../components/atoms/Amount';
import {Column} from '../../../components/atoms/Column';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {spacing} from '../../../constants/dimensions';

interface FigureRowProps {
  label: string;
  centavos: number;
  caption?: string;
  /** A total has no plus sign; a part of one has. */
  isTotal?: boolean;
}

export function FigureRow({
  label,
  centavos,
  caption,
  isTotal = false,
}: FigureRowProps): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Column fill>
        <Text variant={isTotal ? 'button' : 'body'}>{label}</Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Column>
      <Amount centavos={centavos} signed={!isTotal} />
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.md}});
