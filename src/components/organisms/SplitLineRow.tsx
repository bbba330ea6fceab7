import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';

import type {Account, Direction} from '../../api/generated';
import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {ACCOUNT_ICONS} from '../../utils/accounts';
import {findSplitLineError, type SplitLine} from '../../utils/payment';
import {Avatar} from '../atoms/Avatar';
import {Column} from '../atoms/Column';
import {FieldError} from '../atoms/FieldError';
import {Icon} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {Input} from '../atoms/Input';
import {Row} from '../atoms/Row';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {AMOUNT_INPUT_PROPS} from '../molecules/amountInputProps';

interface SplitLineRowProps {
  line: SplitLine;
  account: Account | undefined;
  direction: Direction;
  canWaive: boolean;
  inputRef?: Ref<TextInput>;
  onChange: (line: SplitLine) => void;
  onPickSource: () => void;
  onRemove: () => void;
}

export function SplitLineRow({
  line,
  account,
  direction,
  canWaive,
  inputRef,
  onChange,
  onPickSource,
  onRemove,
}: SplitLineRowProps): ReactElement {
  const {t} = useTranslation('posting');
  const {colors} = useTheme();
  const {coveredBy, isWaived = false} = line;
  const name = coveredBy?.name ?? account?.name ?? t('split.chooseAccount');
  return (
    <Column gap="xs">
      <Row gap="sm" style={styles.row}>
        <Touchable
          aria-label={t('split.change', {name})}
          onPress={onPickSource}
          style={styles.source}>
          {coveredBy ? (
            <Avatar name={name} photoUrl={coveredBy.photoUrl} size={20} />
          ) : (
            <Icon name={ACCOUNT_ICONS[account?.kind ?? 'cash']} size={20} />
          )}
          <Text variant="control" numberOfLines={2}>
            {name}
          </Text>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
        <Input
          {...AMOUNT_INPUT_PROPS}
          ref={inputRef}
          aria-label={t('split.lineAmount', {name})}
          variant="bodyStrong"
          selectTextOnFocus
          value={line.amount}
          onChangeText={amount => onChange({...line, amount})}
          style={[styles.input, {backgroundColor: colors.control}]}
        />
        <IconButton
          icon="close"
          variant="plain"
          color="textMuted"
          label={t('split.remove', {name})}
          onPress={onRemove}
        />
      </Row>
      <FieldError message={findSplitLineError(line)} />
      {coveredBy ? (
        <Text variant="caption" color="textMuted">
          {isWaived ? t('split.waived') : t(`split.loan.${direction}`, {name})}
        </Text>
      ) : null}
      {/* A repeated entry can carry a waiver that this user may only remove. */}
      {canWaive || isWaived ? (
        <Touchable
          role="checkbox"
          aria-label={t('split.waive')}
          aria-checked={isWaived}
          onPress={() => onChange({...line, isWaived: !isWaived})}
          style={styles.checkbox}>
          <Icon
            name={isWaived ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isWaived ? 'link' : 'textMuted'}
          />
          <Text variant="control">{t('split.waive')}</Text>
        </Touchable>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The remove button's touch target extends into the card's padding.
  row: {marginRight: -spacing.lg},
  source: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  input: {
    width: '42%',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    textAlign: 'right',
  },
  checkbox: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
