import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {ListRow, type ListRowProps} from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its touch target is the row's. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checked,
            {backgroundColor: value ? colors.link : colors.border},
          ]}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: value ? colors.surface : colors.textMuted},
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {width: 48, padding: 4, borderRadius: radii.pill},
  checked: {alignItems: 'flex-end'},
  thumb: {width: 20, height: 20, borderRadius: radii.pill},
});
