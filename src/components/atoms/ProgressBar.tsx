import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '../../constants/colors';
import {radii} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';

export interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  value,
  max,
  label,
  color = 'link',
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = max > 0 ? Math.min(Math.max(value / max, 0), 1) * 100 : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, {backgroundColor: colors.border}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  bar: {height: '100%', borderRadius: radii.pill},
});
