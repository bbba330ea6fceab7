import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneColors, type ColorPair, type Tone} from '../../constants/colors';
import {radii, sizes} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Icon, type IconName} from './Icon';

const TILE_COLORS: Record<Tone | 'selected' | 'surface', ColorPair> = {
  ...toneColors,
  selected: {foreground: 'accent', background: 'brand'},
  surface: {foreground: 'link', background: 'surface'},
};

export interface IconTileProps {
  icon: IconName;
  tone?: keyof typeof TILE_COLORS;
  size?: number;
  /** Overlaps the bottom right corner, such as the author's Avatar at size 18. */
  corner?: ReactNode;
}

export function IconTile({
  icon,
  tone = 'brand',
  size = sizes.tile,
  corner,
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TILE_COLORS[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: (size * radii.tile) / sizes.tile,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} size={Math.round(size / 4) + 12} color={foreground} />
      {corner ? (
        <View style={[styles.corner, {backgroundColor: colors.surface}]}>
          {corner}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
  corner: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.pill,
  },
});
