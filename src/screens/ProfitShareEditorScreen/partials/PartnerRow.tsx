import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PersonSummary} from '../../../api/generated';
import {Amount} from '../../../components/atoms/Amount';
import {Avatar} from '../../../components/atoms/Avatar';
import {Column} from '../../../components/atoms/Column';
import {FieldError} from '../../../components/atoms/FieldError';
import {IconButton} from '../../../components/atoms/IconButton';
import {Row} from '../../../components/atoms/Row';
import {Text} from '../../../components/atoms/Text';
import {AMOUNT_INPUT_PROPS} from '../../../components/molecules/amountInputProps';
import {TextField} from '../../../components/molecules/TextField';
import {spacing} from '../../../constants/dimensions';
import {useTextController} from '../../../hooks/useTextController';
import type {ProfitShareForm} from '../useProfitShareEditorScreen';

interface PartnerRowProps {
  control: ProfitShareForm['control'];
  index: number;
  /** Undefined while the people are loading. */
  person: PersonSummary | undefined;
  payoutCentavos: number | undefined;
  onRemove: () => void;
}

export function PartnerRow({
  control,
  index,
  person,
  payoutCentavos,
  onRemove,
}: PartnerRowProps): ReactElement {
  const {t} = useTranslation('profitShare');
  const {error, ...inputProps} = useTextController({
    control,
    name: `partners.${index}.percent`,
  });
  const name = person?.name ?? '';
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm">
        <Avatar name={name} photoUrl={person?.photoUrl} size={32} />
        <Column fill align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {payoutCentavos === undefined ? null : (
            <Amount
              color="positive"
              centavos={payoutCentavos}
              testID="payout"
            />
          )}
        </Column>
        <View style={styles.field}>
          <TextField
            {...AMOUNT_INPUT_PROPS}
            {...inputProps}
            isLabelHidden
            selectTextOnFocus
            label={t('editor.percentOf', {name})}
            placeholder="0"
            variant="bodyStrong"
            style={styles.input}
            trailing={<Text color="textMuted">%</Text>}
          />
        </View>
        <View style={styles.remove}>
          <IconButton
            variant="plain"
            icon="close"
            color="textMuted"
            label={t('editor.removePartner', {name})}
            onPress={onRemove}
          />
        </View>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  field: {width: 104},
  input: {textAlign: 'right'},
  // The touch target extends into the gap and the card's padding.
  remove: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
