import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/dimensions';
import {IconTile, type IconTileProps} from '../atoms/IconTile';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

export interface TileButtonProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  label: string;
  onPress: () => void;
  /** Given, the tile is a radio button; omitted, a plain button. */
  selected?: boolean;
  disabled?: boolean;
}

/** An icon over its label, as one cell of a four-column grid. */
export function TileButton({
  label,
  icon,
  tone,
  selected,
  disabled,
  onPress,
}: TileButtonProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.cell}>
      <IconTile
        icon={icon}
        size={sizes.touchTarget}
        tone={selected ? 'selected' : tone}
      />
      <Text
        variant="label"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {width: '25%', alignItems: 'center', gap: 6, paddingVertical: 6},
});
