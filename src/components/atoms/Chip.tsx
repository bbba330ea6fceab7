import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const MAX_CHIP_WIDTH = 240;

export interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Given, the chip is a radio button; omitted, a plain button. */
  selected?: boolean;
  /** Makes a chip that has `selected` a checkbox. */
  multiple?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  multiple,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const foreground = selected ? 'onSelected' : 'text';
  const selectionRole = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}>
      <View
        style={[
          styles.chip,
          {backgroundColor: selected ? colors.selected : colors.control},
        ]}>
        {icon ? <Icon name={icon} size={17} color={foreground} /> : null}
        <Text variant="control" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon ? (
          <Icon name={trailingIcon} size={17} color={foreground} />
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
  },
});
