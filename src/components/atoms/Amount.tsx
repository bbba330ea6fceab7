import {useState, type ReactElement} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';

import type {ColorName} from '../../constants/colors';
import {fonts, MAX_FONT_SCALE} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';
import {splitCentavosForDisplay} from '../../utils/money';

const AMOUNT_SIZES = {
  hero: {fontSize: 38, lineHeight: 48},
  large: {fontSize: 26, lineHeight: 32},
  medium: {fontSize: 20, lineHeight: 26},
  body: {fontSize: 15, lineHeight: 20},
  caption: {fontSize: 13, lineHeight: 18},
} as const;

const FRACTION_SCALE = 0.7;
const ROUNDING_ALLOWANCE = 2;

// Advance widths of Plus Jakarta Sans Bold in em. Every tabular digit has one width.
const DIGIT_WIDTH_EM = 0.6;
const SYMBOL_WIDTHS_EM: Record<string, number> = {
  '₱': 0.752,
  ',': 0.357,
  '.': 0.378,
  '+': 0.66,
  '−': 0.66,
};

function measureWidthEm(text: string): number {
  return [...text].reduce(
    (total, symbol) => total + (SYMBOL_WIDTHS_EM[symbol] ?? DIGIT_WIDTH_EM),
    0,
  );
}

export interface AmountProps {
  centavos: number;
  size?: keyof typeof AMOUNT_SIZES;
  /** Shows money in with a plus sign, in the positive color. */
  signed?: boolean;
  color?: ColorName;
  struck?: boolean;
  testID?: string;
}

/**
 * A peso amount on one line. It asks for its natural width and scales its font
 * to the width that the layout grants.
 */
export function Amount({
  centavos,
  size = 'body',
  signed = false,
  struck = false,
  color,
  testID,
}: AmountProps): ReactElement {
  const {colors} = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [widthLimit, setWidthLimit] = useState(Infinity);

  const {whole, fraction} = splitCentavosForDisplay(centavos, {
    showPlusSign: signed,
  });
  const widthEm =
    measureWidthEm(whole) + measureWidthEm(fraction) * FRACTION_SCALE;
  const naturalFontSize = AMOUNT_SIZES[size].fontSize * fontScale;
  const naturalWidth =
    Math.ceil(widthEm * naturalFontSize) + ROUNDING_ALLOWANCE;
  const fontSize = Math.min(
    naturalFontSize,
    (widthLimit - ROUNDING_ALLOWANCE) / widthEm,
  );
  const signColor = signed && centavos > 0 ? 'positive' : 'text';

  function updateWidthLimit(width: number): void {
    // A hidden screen reports a width of 0.
    const isConstrained =
      width > ROUNDING_ALLOWANCE && width < naturalWidth - 1;
    setWidthLimit(isConstrained ? width : Infinity);
  }

  return (
    <View
      // A new natural width needs a new layout event, even at the same limit.
      key={naturalWidth}
      style={[styles.container, {width: naturalWidth}]}
      onLayout={event => updateWidthLimit(event.nativeEvent.layout.width)}>
      <Text
        testID={testID}
        allowFontScaling={false}
        numberOfLines={1}
        style={[
          styles.amount,
          struck && styles.struck,
          {
            fontSize,
            lineHeight: AMOUNT_SIZES[size].lineHeight * fontScale,
            color: colors[color ?? (struck ? 'textMuted' : signColor)],
          },
        ]}>
        {whole}
        <Text style={{fontSize: fontSize * FRACTION_SCALE}}>{fraction}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%', flexShrink: 1},
  amount: {fontFamily: fonts.bold, fontVariant: ['tabular-nums']},
  struck: {textDecorationLine: 'line-through'},
});
