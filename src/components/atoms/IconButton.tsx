import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../constants/colors';
import {radii, sizes} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. It must also say what `hasDot` signals. */
  label: string;
  onPress: () => void;
  /** `plain` has no round fill. */
  variant?: 'filled' | 'plain';
  color?: ColorName;
  hasDot?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color,
  hasDot,
  disabled,
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'filled' && {backgroundColor: colors.control},
      ]}>
      <Icon name={icon} color={color} />
      {hasDot ? (
        <View
          style={[
            styles.dot,
            {backgroundColor: colors.negative, borderColor: colors.control},
          ]}
        />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 11,
    height: 11,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
