import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorName} from '../../constants/colors';
import {
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  struck?: boolean;
  /** Takes the free width of a Row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  struck,
  fill,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        {color: colors[color], textAlign: align},
        struck && styles.struck,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // `minWidth` lets a word that is wider than its row break instead of overflowing.
  text: {flexShrink: 1, minWidth: 0},
  struck: {textDecorationLine: 'line-through'},
  fill: {flex: 1},
});
