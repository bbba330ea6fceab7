import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {spacing} from '../../constants/dimensions';
import {findSplitMismatch, type SplitLine} from '../../utils/payment';
import {Icon} from '../atoms/Icon';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';

interface SplitStatusProps {
  lines: SplitLine[];
  amountCentavos: number;
  /** Turns a mismatch from a hint into an error. */
  isSaveBlocked: boolean;
}

/** The live remainder of a split. */
export function SplitStatus({
  lines,
  amountCentavos,
  isSaveBlocked,
}: SplitStatusProps): ReactElement | null {
  const {t} = useTranslation('posting');
  if (amountCentavos === 0) {
    return null;
  }
  const mismatch = findSplitMismatch(lines, amountCentavos);
  const mismatchColor = isSaveBlocked ? 'negative' : 'warning';
  const color = mismatch ? mismatchColor : 'accent';
  return (
    <Row gap="sm" style={styles.row}>
      <Icon
        name={mismatch ? 'alert-circle-outline' : 'check-circle-outline'}
        size={20}
        color={color}
      />
      <Text
        role={color === 'negative' ? 'alert' : undefined}
        aria-live="polite"
        variant="control"
        color={color}>
        {mismatch ?? t('split.complete')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: spacing.xs}});
