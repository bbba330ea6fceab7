import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, sizes, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

export interface SegmentedControlProps<Value extends string> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessibility label of the group. */
  label?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.border}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View
              style={[
                styles.segment,
                isSelected && {backgroundColor: colors.surface},
              ]}>
              <Text
                variant="control"
                align="center"
                color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  touchTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field - spacing.xs,
  },
});
