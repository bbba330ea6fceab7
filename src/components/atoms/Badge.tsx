import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneColors, type Tone} from '../../constants/colors';
import {radii, spacing} from '../../constants/dimensions';
import {useTheme} from '../../hooks/useTheme';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({label, tone = 'brand'}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Text variant="label" color={foreground} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
});
