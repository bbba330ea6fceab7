import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {toneColors, type ColorName} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {foreground: ColorName; background?: ColorName}
> = {
  primary: {foreground: 'onSelected', background: 'selected'},
  secondary: toneColors.brand,
  danger: toneColors.negative,
  text: {foreground: 'link'},
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is for buttons inside a card. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Takes the free width of a Row. */
  fill?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  fill,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  const isCompact = size === 'small' || variant === 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? {backgroundColor: colors[background]} : styles.bare,
        fill && styles.fill,
      ]}>
      {loading ? <ActivityIndicator color={colors[foreground]} /> : null}
      {icon && !loading ? (
        <Icon name={icon} size={20} color={foreground} />
      ) : null}
      <Text
        variant={isCompact ? 'control' : 'button'}
        color={foreground}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: {minHeight: sizes.touchTarget, borderRadius: radii.tile},
  bare: {paddingHorizontal: 0},
  fill: {flex: 1},
});
