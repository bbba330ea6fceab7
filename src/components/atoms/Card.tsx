import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {radii, spacing, type SpacingName} from '../../constants/dimensions';
import {LayerContext, useTheme} from '../../hooks/useTheme';
import {Touchable} from './Touchable';

export interface CardProps {
  children: ReactNode;
  gap?: SpacingName;
  /** Makes the whole card a button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Takes the free width of a Row. */
  fill?: boolean;
  layer?: 'surface' | 'brand';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  gap,
  onPress,
  accessibilityLabel,
  fill,
  layer = 'surface',
  style,
  testID,
}: CardProps): ReactElement {
  const {colors} = useTheme();
  const viewProps = {
    'aria-label': accessibilityLabel,
    testID,
    style: [
      styles[layer],
      {backgroundColor: colors[layer], gap: gap && spacing[gap]},
      fill && styles.fill,
      style,
    ],
  };
  return (
    <LayerContext value={layer}>
      {onPress ? (
        <Touchable {...viewProps} onPress={() => onPress()}>
          {children}
        </Touchable>
      ) : (
        <View {...viewProps}>{children}</View>
      )}
    </LayerContext>
  );
}

const styles = StyleSheet.create({
  surface: {padding: spacing.lg, borderRadius: radii.card},
  brand: {padding: spacing.xl, borderRadius: radii.hero, overflow: 'hidden'},
  fill: {flex: 1},
});
