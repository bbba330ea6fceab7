import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../../components/atoms/Chip';
import {Column} from '../../../components/atoms/Column';
import {FieldError} from '../../../components/atoms/FieldError';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {AMOUNT_INPUT_PROPS} from '../../../components/molecules/amountInputProps';
import {ChipRow} from '../../../components/molecules/ChipRow';
import {TextField} from '../../../components/molecules/TextField';
import {useTextController} from '../../../hooks/useTextController';
import {formatCentavos, formatCentavosForInput} from '../../../utils/money';
import {parseAmountOrZero} from '../../../utils/parseAmount';
import type {PayDayForm} from '../usePayDayCard';

interface DeductionFieldProps {
  control: PayDayForm['control'];
  maxCentavos: number;
}

export function DeductionField({
  control,
  maxCentavos,
}: DeductionFieldProps): ReactElement {
  const {t} = useTranslation('pay');
  const {error, ...inputProps} = useTextController({
    control,
    name: 'deduction',
  });
  const presets = [
    {label: t('card.none'), centavos: 0},
    {label: t('card.half'), centavos: Math.floor(maxCentavos / 2)},
    {
      label: t('card.all', {amount: formatCentavos(maxCentavos)}),
      centavos: maxCentavos,
    },
  ];
  return (
    <Column gap="sm">
      <Row gap="md">
        <Text fill>{t('card.deduction')}</Text>
        <View style={styles.field}>
          <TextField
            {...AMOUNT_INPUT_PROPS}
            {...inputProps}
            isLabelHidden
            selectTextOnFocus
            label={t('card.deduction')}
            icon="currency-php"
            variant="bodyStrong"
            style={styles.input}
          />
        </View>
      </Row>
      <FieldError message={error} />
      <ChipRow wrap>
        {presets.map(({label, centavos}) => (
          <Chip
            key={label}
            label={label}
            selected={
              !error && centavos === parseAmountOrZero(inputProps.value)
            }
            onPress={() =>
              inputProps.onChangeText(formatCentavosForInput(centavos))
            }
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {width: 152},
  input: {textAlign: 'right'},
});
